package broadcast_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestReadingAnAnnouncementCompletesItsReceipt(t *testing.T) {
	f := setUpTeam(t)
	announcement := f.Manager.SendBroadcast(apitest.NewAnnouncementInput("Best December", f.east))

	f.Member.MarkBroadcastRead(announcement.ID)

	require.Equal(t, totals{recipients: 2, read: 1, pending: 1}, f.fetchTotals(announcement))
}

func TestReadingADirectiveLeavesItsReceiptPending(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Member.MarkBroadcastRead(directive.ID)

	require.Equal(t, totals{recipients: 2, read: 1, pending: 2}, f.fetchTotals(directive))
}

func TestAcknowledgingAlsoRecordsTheRead(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Member.AcknowledgeBroadcast(directive.ID)

	require.Equal(t, totals{recipients: 2, read: 1, acknowledged: 1, pending: 1}, f.fetchTotals(directive))
}

func TestRepeatedReadKeepsItsFirstTime(t *testing.T) {
	f, directive := setUpDirective(t)
	first := f.Member.MarkBroadcastRead(directive.ID)
	f.Server.Clock.Advance(time.Minute)

	require.Equal(t, first, f.Member.MarkBroadcastRead(directive.ID))
}

func TestAcknowledgementWithANewClientIDKeepsItsFirstTime(t *testing.T) {
	f, directive := setUpDirective(t)
	first := f.Member.AcknowledgeBroadcast(directive.ID)
	f.Server.Clock.Advance(time.Minute)

	require.Equal(t, first, f.Member.AcknowledgeBroadcast(directive.ID))
}

func TestAnnouncementCannotBeAcknowledged(t *testing.T) {
	f := setUpTeam(t)
	announcement := f.Manager.SendBroadcast(apitest.NewAnnouncementInput("Best December"))

	response := f.Member.Post(apitest.GetBroadcastPath(announcement.ID)+"/acknowledge", apitest.Object{"clientId": uuid.New()})

	response.RequireError(http.StatusConflict, "not_a_directive")
}

func TestConcurrentReadsAndAcknowledgementsLeaveExactTotals(t *testing.T) {
	f, directive := setUpDirective(t)
	path, recipients := apitest.GetBroadcastPath(directive.ID), []*apitest.Client{f.Member, f.colleague}

	apitest.SendConcurrently(24, func(index int) apitest.Response {
		if index%3 == 0 {
			return recipients[index%2].Put(path+"/read", nil)
		}
		return recipients[index%2].Post(path+"/acknowledge", apitest.Object{"clientId": uuid.New()})
	})

	require.Equal(t, totals{recipients: 2, read: 2, acknowledged: 2}, f.fetchTotals(directive))
}

func TestSenderReceivesTheReceiptAndTotalsLive(t *testing.T) {
	f, directive := setUpDirective(t)
	socket := f.Manager.OpenSocket()

	receipt := f.Member.AcknowledgeBroadcast(directive.ID)

	expected := api.ReceiptUpdate{Receipt: receipt, Status: api.ReceiptStatusCompleted, Stats: *f.Manager.GetBroadcast(directive.ID).Stats}
	require.Equal(t, expected, apitest.WaitForFrame[api.ReceiptUpdate](socket, "receipt.updated"))
}

func TestRecipientsOtherDeviceReceivesTheirReceiptLive(t *testing.T) {
	f, directive := setUpDirective(t)
	socket := f.Server.SignIn(f.Member.Email).OpenSocket()

	receipt := f.Member.MarkBroadcastRead(directive.ID)

	require.Equal(t, receipt, apitest.WaitForFrame[api.BroadcastReceipt](socket, "broadcast.receipt"))
}

func TestRemovedPendingMemberLeavesTheTotalsLive(t *testing.T) {
	f, _ := setUpDirective(t)
	socket := f.Manager.OpenSocket()

	f.RemoveMember(f.Member)

	require.Equal(t, totals{recipients: 1, pending: 1}, getTotals(apitest.WaitForFrame[api.BroadcastStats](socket, "broadcast.stats")))
}

func TestRemovedMembersAcknowledgementLeavesTheTotals(t *testing.T) {
	f, directive := setUpDirective(t)
	f.Member.AcknowledgeBroadcast(directive.ID)

	f.RemoveMember(f.Member)

	require.Equal(t, totals{recipients: 1, pending: 1}, f.fetchTotals(directive))
}

func TestMemberRemovedDuringSendsIsInNoTotal(t *testing.T) {
	f := setUpTeam(t)

	apitest.SendConcurrently(7, func(index int) apitest.Response {
		if index == 3 {
			return f.Admin.Delete("/members/" + f.Member.MemberID.String())
		}
		return f.Manager.Post("/broadcasts", apitest.NewDirectiveInput("Winter window", f.east))
	})

	broadcasts := apitest.Decode[api.BroadcastPage](f.Manager.Get("/broadcasts")).Items
	require.Len(t, broadcasts, 6)
	for _, broadcast := range broadcasts {
		require.Equal(t, 1, broadcast.Stats.RecipientCount)
	}
}
