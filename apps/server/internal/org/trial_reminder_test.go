package org_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

const reminderJobName = "send-trial-reminders"

func runReminderJobAt(org *apitest.Org, timeLeft time.Duration) {
	org.Server.Clock.Set(org.TrialEndsAt.Add(-timeLeft))
	org.Server.RunJob(reminderJobName)
}

func listSubjects(org *apitest.Org, client *apitest.Client) []string {
	var subjects []string
	for _, message := range org.Server.Mailer.ListMessages(client.Email) {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func TestAdminGetsOneEmailAtSevenDaysAtOneDayAndAtExpiry(t *testing.T) {
	org := createTestOrg(t)

	for timeLeft := 9 * day; timeLeft >= -9*day; timeLeft -= 6 * time.Hour {
		runReminderJobAt(org, timeLeft)
	}

	expectedSubjects := []string{"Your Awning trial ends in 7 days", "Your Awning trial ends in 1 day", "Your Awning trial has ended"}
	require.Equal(t, expectedSubjects, listSubjects(org, org.Admin))
}

func TestOnlyAdminsGetReminders(t *testing.T) {
	org := createTestOrg(t)
	secondAdmin := org.AddMember(api.RoleAdmin, "Second Admin")

	runReminderJobAt(org, day)

	require.Len(t, listSubjects(org, secondAdmin), 1)
	require.Empty(t, listSubjects(org, org.Manager))
}

func TestOnlyTheLatestReminderIsSentAfterDowntime(t *testing.T) {
	org := createTestOrg(t)

	runReminderJobAt(org, -time.Hour)

	require.Equal(t, []string{"Your Awning trial has ended"}, listSubjects(org, org.Admin))
}

func TestLateReminderRoundsTheDaysLeftUp(t *testing.T) {
	org := createTestOrg(t)

	runReminderJobAt(org, 2*day+time.Minute)

	require.Equal(t, []string{"Your Awning trial ends in 3 days"}, listSubjects(org, org.Admin))
}

func TestReminderSaysHowToUpgrade(t *testing.T) {
	org := createTestOrg(t, setUpgradeContact)

	runReminderJobAt(org, day)

	require.Contains(t, org.Server.Mailer.ListMessages(org.Admin.Email)[0].Body,
		"contact sales@awning.example and quote this organization ID: "+org.ID.String())
}

func TestFailedReminderIsSentByTheNextRun(t *testing.T) {
	org := createTestOrg(t)
	org.ExpireTrial()
	org.Server.Mailer.SetSendError(errors.New("connection refused"))
	require.Error(t, org.Server.Platform.Jobs.RunJob(t.Context(), reminderJobName))
	org.Server.Mailer.SetSendError(nil)

	org.Server.RunJob(reminderJobName)

	require.Len(t, listSubjects(org, org.Admin), 1)
}

func TestConcurrentInstancesSendOneReminder(t *testing.T) {
	org := createTestOrg(t)
	org.ExpireTrial()

	var group sync.WaitGroup
	for _, instance := range []*apitest.Server{org.Server, org.Server.StartInstance(), org.Server.StartInstance()} {
		group.Go(func() { instance.RunJob(reminderJobName) })
	}
	group.Wait()

	require.Len(t, listSubjects(org, org.Admin), 1)
}

func TestActivatedOrgGetsNoReminder(t *testing.T) {
	org := createTestOrg(t)
	activateOrg(t, org)

	runReminderJobAt(org, day)

	require.Empty(t, listSubjects(org, org.Admin))
}

func TestExtendedTrialGetsRemindersAgain(t *testing.T) {
	org := createTestOrg(t)
	runReminderJobAt(org, day)
	extendTrial(t, org, 10)

	runReminderJobAt(org, -9*day)

	require.Equal(t, []string{"Your Awning trial ends in 1 day", "Your Awning trial ends in 1 day"}, listSubjects(org, org.Admin))
}
