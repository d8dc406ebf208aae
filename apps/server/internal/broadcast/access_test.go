package broadcast_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestNonRecipientFindsTheBroadcastByNoRoute(t *testing.T) {
	f, directive := setUpDirective(t)
	path := apitest.GetBroadcastPath(directive.ID)

	require.Empty(t, listTitles(f.Admin, ""))
	for _, response := range []apitest.Response{
		f.Admin.Get(path),
		f.Admin.Get(path + "/receipts?status=pending"),
		f.Admin.Put(path+"/read", nil),
		f.Admin.Post(path+"/acknowledge", apitest.Object{"clientId": uuid.New()}),
		f.Admin.Post(path+"/remind", nil),
		f.Admin.Delete(path),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

func TestNonRecipientReplaysNoEventOfTheBroadcast(t *testing.T) {
	f, directive := setUpDirective(t)
	f.Member.AcknowledgeBroadcast(directive.ID)
	f.remindRecipients(directive).RequireStatus(http.StatusOK)
	f.Manager.RetractBroadcast(directive.ID)

	require.NotContains(t, string(f.Admin.Get("/events?after=0").RequireStatus(http.StatusOK).Body), directive.ID.String())
}

func TestNonRecipientReceivesNoLiveEventOfTheBroadcast(t *testing.T) {
	f := setUpTeam(t)
	socket := f.Admin.OpenSocket()

	f.Member.AcknowledgeBroadcast(f.Manager.SendBroadcast(apitest.NewDirectiveInput("Winter window", f.east)).ID)
	f.CreateLocation("Downtown")

	require.Len(t, socket.ReadUntil("location.updated"), 1)
}

func TestOnlyRecipientsCanDownloadAnAttachment(t *testing.T) {
	f, directive := setUpDirective(t)

	for _, path := range []string{getAttachmentPath(directive), getAttachmentPath(directive) + "/thumbnail"} {
		f.Member.Get(path).RequireStatus(http.StatusOK)
		f.Admin.Get(path).RequireStatus(http.StatusNotFound)
	}
}

func TestJoiningTheTeamLaterGivesNoAccess(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Admin.Patch("/members/"+f.Admin.MemberID.String(), apitest.Object{"teamIds": []uuid.UUID{f.east.ID}}).RequireStatus(http.StatusOK)

	f.Admin.Get(apitest.GetBroadcastPath(directive.ID)).RequireStatus(http.StatusNotFound)
}

func TestLeavingTheTeamLaterKeepsAccess(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Admin.Patch("/members/"+f.Member.MemberID.String(), apitest.Object{"teamIds": []uuid.UUID{}}).RequireStatus(http.StatusOK)

	require.Equal(t, directive.Title, f.Member.GetBroadcast(directive.ID).Title)
}

func TestRecipientIsRefusedTheSendersRoutes(t *testing.T) {
	f := setUpTeam(t)
	path := apitest.GetBroadcastPath(f.Manager.SendBroadcast(apitest.NewDirectiveInput("Winter window")).ID)

	for _, response := range []apitest.Response{f.Admin.Get(path + "/receipts?status=pending"), f.Admin.Post(path+"/remind", nil), f.Admin.Delete(path)} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestRecipientSeesNeitherTotalsNorAnotherReceipt(t *testing.T) {
	f, directive := setUpDirective(t)

	f.colleague.AcknowledgeBroadcast(directive.ID)

	require.Nil(t, f.Member.GetBroadcast(directive.ID).Stats)
	for _, eventType := range []string{"receipt.updated", "broadcast.stats", "broadcast.receipt"} {
		require.Empty(t, apitest.ListEventData[api.BroadcastStats](f.Member, eventType), eventType)
	}
}
