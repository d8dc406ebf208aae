package broadcast_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestRecipientReceivesARetractionLiveWithoutContent(t *testing.T) {
	f, directive := setUpDirective(t)
	socket := f.Member.OpenSocket()

	f.Manager.RetractBroadcast(directive.ID)

	retracted := apitest.WaitForFrame[api.Broadcast](socket, "broadcast.retracted")
	require.NotNil(t, retracted.RetractedAt)
	require.Empty(t, retracted.Title+retracted.Body)
	require.Empty(t, retracted.Attachments)
}

func TestCatchUpReplaysNoRetractedContent(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Manager.RetractBroadcast(directive.ID)

	require.NotContains(t, string(f.Member.Get("/events?after=0").RequireStatus(http.StatusOK).Body), directive.Title)
}

func TestRetractionEndsAccessToAttachments(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Manager.RetractBroadcast(directive.ID)

	f.Member.Get(getAttachmentPath(directive)).RequireStatus(http.StatusNotFound)
}

func TestRetractedDirectiveIsNoLongerPending(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Manager.RetractBroadcast(directive.ID)

	require.Zero(t, getBadgeCount(f.Member))
	require.Empty(t, listTitles(f.Member, "filter=to_acknowledge"))
}

func TestAcknowledgementAfterARetractionSucceedsWithoutEffect(t *testing.T) {
	f, directive := setUpDirective(t)
	f.Manager.RetractBroadcast(directive.ID)

	require.Nil(t, f.Member.AcknowledgeBroadcast(directive.ID).AcknowledgedAt)
}

func TestRepeatedRetractionChangesNothing(t *testing.T) {
	f, directive := setUpDirective(t)
	first := f.Manager.RetractBroadcast(directive.ID)

	require.Equal(t, first, f.Manager.RetractBroadcast(directive.ID))
}
