package preference_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/preference"
	"awning/internal/task"
	"awning/test/apitest"
)

// createQuietMember gives the member quiet hours from 22:00 to 07:00 in Tokyo, and sets the clock to 22:00 there.
func createQuietMember(t *testing.T) (*apitest.Org, api.Topic) {
	org := apitest.NewServer(t).CreateOrg()
	org.Server.Clock.Set(org.Server.Clock.Now().Truncate(24 * time.Hour).Add((24 + 13) * time.Hour))
	hours := api.QuietHours{StartMinute: 22 * 60, EndMinute: 7 * 60, TimeZone: "Asia/Tokyo"}
	org.Member.Send(apitest.NewQuietHoursRequest(&hours)).RequireStatus(http.StatusOK)
	return org, org.CreateSharedTopic()
}

func endQuietHours(org *apitest.Org) {
	org.Server.Clock.Advance(9 * time.Hour)
	org.Server.RunJob(preference.SummaryJobName)
}

func TestQuietHoursHoldEveryPushOfThatMember(t *testing.T) {
	org, topic := createQuietMember(t)

	org.Manager.SendMention(topic.ID, org.Member)
	org.Manager.AssignTask("Restock", org.Member)

	require.Empty(t, org.Member.ListPushes())
	require.Len(t, org.Admin.ListPushes(), 1)
}

func TestQuietHoursContinuePastMidnight(t *testing.T) {
	org, topic := createQuietMember(t)
	org.Server.Clock.Advance(9*time.Hour - time.Second)

	org.Manager.SendText(topic.ID, "Hello")

	require.Empty(t, org.Member.ListPushes())
}

func TestPushIsSentFromTheEndOfQuietHours(t *testing.T) {
	org, topic := createQuietMember(t)
	endQuietHours(org)

	org.Manager.SendText(topic.ID, "Hello")

	require.Len(t, org.Member.ListPushes(), 1)
}

func TestHeldPushesBecomeOneSummary(t *testing.T) {
	org, topic := createQuietMember(t)
	org.Manager.SendText(topic.ID, "First")
	org.Manager.SendText(topic.ID, "Second")
	org.Member.ListPushes()

	endQuietHours(org)
	org.Server.RunJob(preference.SummaryJobName)

	pushes := org.Member.ListPushes()
	require.Len(t, pushes, 1)
	require.Equal(t, "2 updates are waiting for you.", pushes[0].Body)
}

func TestMemberWhoHasCaughtUpGetsNoSummary(t *testing.T) {
	org, topic := createQuietMember(t)
	org.Manager.SendText(topic.ID, "Hello")
	org.Member.ListPushes()
	org.Member.Put("/topics/"+topic.ID.String()+"/read-marker", apitest.Object{"sequence": 1}).RequireStatus(http.StatusOK)

	endQuietHours(org)

	require.Empty(t, org.Member.ListPushes())
}

func TestClearingQuietHoursReleasesTheSummary(t *testing.T) {
	org, topic := createQuietMember(t)
	org.Manager.SendText(topic.ID, "Hello")
	org.Member.ListPushes()

	org.Member.Send(apitest.NewQuietHoursRequest(nil)).RequireStatus(http.StatusOK)
	org.Server.RunJob(preference.SummaryJobName)

	require.Len(t, org.Member.ListPushes(), 1)
}

func TestInvalidQuietHoursAreRefused(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()

	for _, hours := range []api.QuietHours{{EndMinute: 60, TimeZone: "Mars/Base"}, {EndMinute: 60, TimeZone: "Local"}, {TimeZone: "UTC"}} {
		org.Member.Send(apitest.NewQuietHoursRequest(&hours)).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestReportDuringQuietHoursIsPushedAfterThem(t *testing.T) {
	org, topic := createQuietMember(t)
	message := org.Manager.SendText(topic.ID, "Rude")
	org.Admin.Patch("/members/"+org.Member.MemberID.String(), apitest.Object{"role": api.RoleAdmin}).RequireStatus(http.StatusOK)
	org.Member.Put("/topics/"+topic.ID.String()+"/read-marker", apitest.Object{"sequence": 1}).RequireStatus(http.StatusOK)
	org.Admin.ReportMessage(message.ID)
	require.Empty(t, org.Member.ListPushes())

	endQuietHours(org)

	pushes := org.Member.ListPushes()
	require.Len(t, pushes, 1)
	require.Equal(t, "A message was reported", pushes[0].Title)
}

func TestTaskThatBecomesOverdueDuringQuietHoursIsPushedAfterThem(t *testing.T) {
	org, _ := createQuietMember(t)
	input := apitest.NewTaskInput("Restock", org.Member)
	input.DueAt = new(org.Server.Clock.Now().Add(-time.Minute))
	org.Member.CreateTask(input)
	org.Server.RunJob(task.OverdueJobName)
	require.Empty(t, org.Member.ListPushes())

	endQuietHours(org)

	pushes := org.Member.ListPushes()
	require.Len(t, pushes, 1)
	require.Equal(t, "This task is overdue", pushes[0].Body)
}
