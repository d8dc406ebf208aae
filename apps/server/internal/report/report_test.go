package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

// createDirectPhoto returns a photo that the manager sent to the member, which the admin cannot read.
func createDirectPhoto(t *testing.T) (*apitest.Org, api.Message) {
	org := apitest.NewServer(t).CreateOrg()
	return org, org.Manager.SendPhoto(org.Manager.OpenConversation(org.Member).ID, nil)
}

func listReports(org *apitest.Org) []api.Report {
	return apitest.Decode[api.ReportPage](org.Admin.Get("/reports")).Items
}

func TestAdminSeesTheReportedMessageAndNothingAroundIt(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.Member.OpenConversation(org.Manager)
	reply := apitest.NewTextInput("Rude answer")
	reply.ReplyTo = new(org.Member.SendText(topic.ID, "Private question").ID)

	org.Member.ReportMessage(org.Manager.SendMessage(topic.ID, reply).ID)

	body := string(org.Admin.Get("/reports").Body)
	require.Contains(t, body, "Rude answer")
	require.NotContains(t, body, "Private question")
	org.Admin.Get(apitest.GetMessagesPath(topic.ID)).RequireStatus(http.StatusNotFound)
}

func TestAdminCanOpenAReportedPhotoUntilTheReportCloses(t *testing.T) {
	org, photo := createDirectPhoto(t)
	reportID := org.Member.ReportMessage(photo.ID)
	org.Admin.Get(apitest.GetAttachmentPath(*photo.AttachmentID)).RequireStatus(http.StatusOK)

	org.Admin.Send(apitest.NewResolutionRequest(reportID, api.ReportResolutionDismissed)).RequireStatus(http.StatusNoContent)

	org.Admin.Get(apitest.GetAttachmentPath(*photo.AttachmentID)).RequireStatus(http.StatusNotFound)
}

func TestSendersDeletionAlsoAppliesToTheReport(t *testing.T) {
	org, photo := createDirectPhoto(t)
	org.Member.ReportMessage(photo.ID)

	org.Manager.Delete("/messages/" + photo.ID.String()).RequireStatus(http.StatusOK)

	require.True(t, listReports(org)[0].IsMessageDeleted)
	org.Admin.Get(apitest.GetAttachmentPath(*photo.AttachmentID)).RequireStatus(http.StatusNotFound)
}

func TestRemovalDeletesTheMessageForItsReaders(t *testing.T) {
	org, photo := createDirectPhoto(t)

	org.Admin.Send(apitest.NewResolutionRequest(org.Member.ReportMessage(photo.ID), api.ReportResolutionRemoved))

	require.NotNil(t, apitest.ListEventData[api.Message](org.Member, "message.deleted")[0].DeletedAt)
}

func TestDismissalKeepsTheMessage(t *testing.T) {
	org, photo := createDirectPhoto(t)

	org.Admin.Send(apitest.NewResolutionRequest(org.Member.ReportMessage(photo.ID), api.ReportResolutionDismissed))

	require.Nil(t, org.Member.ListMessages(photo.TopicID)[0].DeletedAt)
}

func TestResolutionClosesEveryReportOfTheMessage(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	message := org.Manager.SendText(org.CreateSharedTopic().ID, "Rude")
	org.Admin.ReportMessage(message.ID)

	org.Admin.Send(apitest.NewResolutionRequest(org.Member.ReportMessage(message.ID), api.ReportResolutionDismissed))

	require.Empty(t, listReports(org))
}

func TestOppositeResolutionIsRefused(t *testing.T) {
	org, photo := createDirectPhoto(t)
	reportID := org.Member.ReportMessage(photo.ID)
	org.Admin.Send(apitest.NewResolutionRequest(reportID, api.ReportResolutionDismissed))

	org.Admin.Send(apitest.NewResolutionRequest(reportID, api.ReportResolutionRemoved)).RequireError(http.StatusConflict, "report_resolved")
}

func TestSecondReportByTheSameMemberAddsNothing(t *testing.T) {
	org, photo := createDirectPhoto(t)
	org.Member.ReportMessage(photo.ID)

	org.Member.ReportMessage(photo.ID)

	require.Len(t, listReports(org), 1)
}

func TestAdminCannotReportAMessageThatTheyCannotRead(t *testing.T) {
	org, photo := createDirectPhoto(t)

	org.Admin.Send(apitest.NewReportRequest(photo.ID)).RequireStatus(http.StatusNotFound)
}

func TestReportNotifiesTheAdminsOnly(t *testing.T) {
	org, photo := createDirectPhoto(t)

	org.Member.ReportMessage(photo.ID)

	require.Equal(t, "A message was reported", org.Admin.ListPushes()[0].Title)
	require.Empty(t, org.Manager.ListPushes())
	require.Empty(t, apitest.ListEventData[api.ReportReference](org.Manager, "report.created"))
}

func TestAdminDoesNotReviewTheirOwnMessageWhileAnotherAdminCan(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	otherAdmin := org.AddMember(api.RoleAdmin, "Ines Admin")

	reportID := org.Member.ReportMessage(org.Admin.SendText(org.Admin.OpenConversation(org.Member).ID, "Rude").ID)

	require.Empty(t, listReports(org))
	require.Empty(t, org.Admin.ListPushes())
	require.Empty(t, apitest.ListEventData[api.ReportReference](org.Admin, "report.created"))
	org.Admin.Send(apitest.NewResolutionRequest(reportID, api.ReportResolutionDismissed)).RequireStatus(http.StatusNotFound)
	otherAdmin.Send(apitest.NewResolutionRequest(reportID, api.ReportResolutionRemoved)).RequireStatus(http.StatusNoContent)
}

func TestOnlyAdminReviewsTheirOwnMessage(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	org.Member.ReportMessage(org.Admin.SendText(org.CreateSharedTopic().ID, "Rude").ID)

	require.Len(t, listReports(org), 1)
}
