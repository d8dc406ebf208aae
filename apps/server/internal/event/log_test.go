package event_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/internal/audience"
	"awning/internal/event"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

// emitEvents commits eventCount events for one member, in one transaction.
func emitEvents(t *testing.T, org *apitest.Org, reader *apitest.Client, eventCount int) {
	assert.NoError(t, org.Server.Platform.Events.Transact(t.Context(), org.ID, func(tx *event.Tx) error {
		for range eventCount {
			tx.EmitAccessChanged(uuid.New(), reader.MemberID)
		}
		return nil
	}))
}

func TestConcurrentWritesAreNumberedWithoutGaps(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	cursor := org.Member.GetMe().EventSequence

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { emitEvents(t, org, org.Member, 3) })
	}
	group.Wait()

	events, err := org.Server.Platform.Events.ListAfter(t.Context(), org.ID, cursor, 100)
	require.NoError(t, err)
	require.Len(t, events, 60)
	require.Equal(t, cursor+60, events[59].Sequence)
}

func TestRolledBackWriteLeavesNoEvent(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	cursor := org.Member.GetMe().EventSequence

	err := org.Server.Platform.Events.Transact(t.Context(), org.ID, func(tx *event.Tx) error {
		tx.Emit(event.TypeAccessChanged, uuid.New(), audience.ForOrg(org.ID))
		return errors.New("rule violated")
	})

	require.Error(t, err)
	require.Equal(t, cursor, org.Member.GetMe().EventSequence)
}

func TestWriteThatStartedEarlyAndCommitsLateIsNotSkipped(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	var cursor int64

	require.NoError(t, org.Server.Platform.Events.Transact(t.Context(), org.ID, func(tx *event.Tx) error {
		tx.EmitAccessChanged(uuid.New(), org.Member.MemberID)
		emitEvents(t, org, org.Member, 1)
		cursor = org.Member.GetMe().EventSequence
		return nil
	}))

	require.Len(t, getPage(org.Member, cursor).Items, 1)
}
