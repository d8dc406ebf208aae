package org_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/org"
	"awning/test/apitest"
)

func newOperator(testOrg *apitest.Org) *org.Operator {
	return org.NewOperator(testOrg.Server.Platform.DB, testOrg.Server.Clock)
}

func activateOrg(t *testing.T, org *apitest.Org) {
	_, err := newOperator(org).ActivateOrg(t.Context(), org.ID)
	require.NoError(t, err)
}

func extendTrial(t *testing.T, org *apitest.Org, dayCount int) {
	_, err := newOperator(org).ExtendTrial(t.Context(), org.ID, dayCount)
	require.NoError(t, err)
}

func TestActivationReachesAnOpenSocket(t *testing.T) {
	org := createTestOrg(t)
	org.ExpireTrial()
	socket := org.Member.OpenSocket()

	activateOrg(t, org)

	require.Equal(t, api.OrgStatusActive, apitest.WaitForFrame[api.Org](socket, "org.updated").Status)
}

func TestMessageRefusedAtExpiryIsStoredAfterActivation(t *testing.T) {
	org := createTestOrg(t)
	topic, queuedInput := org.CreateSharedTopic(), apitest.NewTextInput("Queued offline")
	org.ExpireTrial()
	org.Member.Post(apitest.GetMessagesPath(topic.ID), queuedInput).RequireError(http.StatusForbidden, "trial_expired")
	activateOrg(t, org)

	org.Member.SendMessage(topic.ID, queuedInput)

	require.Len(t, org.Manager.ListMessages(topic.ID), 1)
}

func TestExpiryJobLeavesAnActivatedOrg(t *testing.T) {
	org := createTestOrg(t)
	activateOrg(t, org)
	org.ExpireTrial()

	org.Server.RunJob("expire-trials")

	require.Equal(t, api.OrgStatusActive, org.Member.GetMe().Org.Status)
}

func TestExtensionAddsToARunningTrial(t *testing.T) {
	org := createTestOrg(t)

	extendTrial(t, org, 14)

	require.Equal(t, org.TrialEndsAt.Add(14*day), org.Member.GetMe().Org.TrialEndsAt)
}

func TestExtensionOfAnEndedTrialCountsFromNow(t *testing.T) {
	org := createTestOrg(t)
	org.Server.Clock.Set(org.TrialEndsAt.Add(20 * day))
	org.Server.RunJob("expire-trials")

	extendTrial(t, org, 14)

	me := org.Member.GetMe()
	require.Equal(t, me.ServerTime.Add(14*day), me.Org.TrialEndsAt)
	require.Equal(t, api.OrgStatusTrial, me.Org.Status)
}

func TestExtensionDoesNotPutAnActiveOrgBackOnTrial(t *testing.T) {
	org := createTestOrg(t)
	activateOrg(t, org)

	_, err := newOperator(org).ExtendTrial(t.Context(), org.ID, 14)

	require.ErrorContains(t, err, "is active")
}
