package org_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/server"
	"awning/test/apitest"
)

func setUpgradeContact(dependencies *server.Dependencies) {
	dependencies.Config.UpgradeContact = "sales@awning.example"
}

func TestTrialLastsThirtyDays(t *testing.T) {
	me := createTestOrg(t).Admin.GetMe()

	require.Equal(t, me.ServerTime.Add(30*day), me.Org.TrialEndsAt)
}

func TestWriteSucceedsJustBeforeTheTrialEnds(t *testing.T) {
	org := createTestOrg(t)
	topic := org.CreateSharedTopic()
	org.Server.Clock.Set(org.TrialEndsAt.Add(-time.Microsecond))

	org.Member.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("In time")).RequireStatus(http.StatusCreated)
}

func TestWriteIsRefusedAtTheEndOfTheTrialBeforeTheJobRuns(t *testing.T) {
	org := createTestOrg(t)
	topic := org.CreateSharedTopic()
	org.Server.Clock.Set(org.TrialEndsAt)

	org.Member.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("Too late")).RequireError(http.StatusForbidden, "trial_expired")
}

func TestSocketOpenedDuringTheTrialRefusesASendAfterIt(t *testing.T) {
	org := createTestOrg(t)
	topic := org.CreateSharedTopic()
	socket := org.Member.OpenSocket()
	org.ExpireTrial()

	socket.SendFrame("message.send", apitest.Object{"topicId": topic.ID, "clientId": apitest.NewTextInput("").ClientID, "kind": "text", "body": "Too late"})

	require.Equal(t, "trial_expired", apitest.WaitForFrame[api.FrameError](socket, "error").Code)
}

func TestExpiryJobTellsOpenSockets(t *testing.T) {
	org := createTestOrg(t)
	socket := org.Member.OpenSocket()
	org.ExpireTrial()

	org.Server.RunJob("expire-trials")

	require.Equal(t, api.OrgStatusExpired, apitest.WaitForFrame[api.Org](socket, "org.updated").Status)
}

func TestExpiryJobEmitsOneEvent(t *testing.T) {
	org := createTestOrg(t)
	org.ExpireTrial()

	org.Server.RunJob("expire-trials")
	org.Server.RunJob("expire-trials")

	require.Len(t, apitest.ListEventData[api.Org](org.Member, "org.updated"), 1)
}

func TestExpiryJobLeavesARunningTrial(t *testing.T) {
	org := createTestOrg(t)
	org.Server.Clock.Set(org.TrialEndsAt.Add(-time.Microsecond))

	org.Server.RunJob("expire-trials")

	require.Equal(t, api.OrgStatusTrial, org.Member.GetMe().Org.Status)
}

func TestOrgNamesTheUpgradeContact(t *testing.T) {
	org := createTestOrg(t, setUpgradeContact)

	require.Equal(t, "sales@awning.example", *org.Admin.GetMe().Org.UpgradeContact)
}
