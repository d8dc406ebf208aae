package server_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/contract"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

// buildRequest creates what an operation needs in org, and returns a request that succeeds when caller sends it.
// caller holds the lowest role that the operation allows.
type buildRequest func(org *apitest.Org, caller *apitest.Client) apitest.Request

// requestBuilders has one entry for each operation that needs a token, from the operations_*_test.go files.
var requestBuilders = map[string]buildRequest{}

func registerRequestBuilders(builders map[string]buildRequest) { maps.Copy(requestBuilders, builders) }

// writesAllowedWhenExpired is the whole list, kept apart from openapi.yaml so that an addition is a decision.
var writesAllowedWhenExpired = []string{
	"signOut", "markTopicRead", "registerPushToken", "unregisterPushToken",
	"markBroadcastRead", "markTasksSeen", "markSubmissionSeen", "markGallerySeen",
	"removeMember", "revokeInvite", "leaveOrg", "closeOrg", "deleteAccount",
	"reportMessage", "resolveReport", "setBlock", "cancelWrite",
}

// operationsForNewUsers succeed only for a caller without a membership.
var operationsForNewUsers = []string{"createOrg", "previewInvite", "acceptInvite"}

type operationFixture struct {
	org     *apitest.Org
	caller  *apitest.Client
	request apitest.Request
}

// forEachOperation runs check on each operation that isIncluded accepts, in a new organization.
func forEachOperation(t *testing.T, isIncluded func(contract.Operation) bool, check func(t *testing.T, operation contract.Operation, fixture operationFixture)) {
	server := apitest.NewServer(t)
	for _, operation := range server.Platform.Contract.Operations {
		if operation.Level == contract.LevelPublic || operation.HasQueryToken || !isIncluded(operation) {
			continue
		}
		t.Run(operation.ID, func(t *testing.T) {
			require.Contains(t, requestBuilders, operation.ID, "register a request builder for this operation")
			check(t, operation, createOperationFixture(server.ForSubtest(t), operation))
		})
	}
}

func createOperationFixture(server *apitest.Server, operation contract.Operation) operationFixture {
	org := server.CreateOrg()
	caller := getClientWithRole(org, operation.Level)
	if slices.Contains(operationsForNewUsers, operation.ID) {
		caller = server.SignInNewUser()
	}
	return operationFixture{org: org, caller: caller, request: requestBuilders[operation.ID](org, caller)}
}

func getClientWithRole(org *apitest.Org, level contract.Level) *apitest.Client {
	switch api.Role(level) {
	case api.RoleAdmin:
		return org.Admin
	case api.RoleManager:
		return org.Manager
	default:
		return org.Member
	}
}

func isAnyOperation(contract.Operation) bool { return true }

func needsMembership(operation contract.Operation) bool { return operation.Level != contract.LevelUser }

func requireSuccess(t *testing.T, response apitest.Response) {
	require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
}

func TestEveryOperationSucceedsForItsLowestRole(t *testing.T) {
	forEachOperation(t, isAnyOperation, func(t *testing.T, _ contract.Operation, f operationFixture) {
		requireSuccess(t, f.caller.Send(f.request))
	})
}

func TestEveryOperationRefusesAMissingToken(t *testing.T) {
	forEachOperation(t, isAnyOperation, func(_ *testing.T, _ contract.Operation, f operationFixture) {
		f.org.Server.NewClient().Send(f.request).RequireStatus(http.StatusUnauthorized)
	})
}

func TestEveryOperationRefusesALowerRole(t *testing.T) {
	needsSeniorRole := func(operation contract.Operation) bool {
		return operation.Level == "manager" || operation.Level == "admin"
	}
	forEachOperation(t, needsSeniorRole, func(_ *testing.T, operation contract.Operation, f operationFixture) {
		lowerRole := api.RoleMember
		if operation.Level == "admin" {
			lowerRole = api.RoleManager
		}
		f.org.AddMember(lowerRole, "Lower Role").Send(f.request).RequireError(http.StatusForbidden, "forbidden")
	})
}

func TestEveryOperationRefusesARemovedMember(t *testing.T) {
	forEachOperation(t, needsMembership, func(_ *testing.T, _ contract.Operation, f operationFixture) {
		f.org.AddMember(api.RoleAdmin, "Second Admin").Delete("/members/" + f.caller.MemberID.String()).RequireStatus(http.StatusNoContent)

		f.caller.Send(f.request).RequireStatus(http.StatusForbidden)
	})
}

func TestEveryRecordIsNotFoundForAnotherOrganization(t *testing.T) {
	namesRecord := func(operation contract.Operation) bool { return strings.Contains(operation.Route.Path, "{") }
	forEachOperation(t, namesRecord, func(_ *testing.T, _ contract.Operation, f operationFixture) {
		f.org.Server.CreateOrg().Admin.Send(f.request).RequireStatus(http.StatusNotFound)
	})
}

func TestEveryCollectionOmitsAnotherOrganizationsRecords(t *testing.T) {
	isCollectionRead := func(operation contract.Operation) bool {
		return operation.Route.Method == http.MethodGet && !strings.Contains(operation.Route.Path, "{")
	}
	forEachOperation(t, isCollectionRead, func(t *testing.T, _ contract.Operation, f operationFixture) {
		response := f.org.Server.CreateOrg().Admin.Send(f.request)

		for _, recordID := range listRecordIDs(t, f.org) {
			require.NotContains(t, string(response.Body), recordID)
		}
	})
}

// listRecordIDs returns the ID of every row that belongs to org, in any table.
func listRecordIDs(t *testing.T, org *apitest.Org) []string {
	db := org.Server.Platform.DB
	var tableNames []string
	require.NoError(t, db.Raw(`
		SELECT table_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name IN ('id', 'org_id') AND data_type = 'uuid'
		GROUP BY table_name HAVING count(*) = 2`).Scan(&tableNames).Error)
	recordIDs := []string{org.ID.String()}
	for _, tableName := range tableNames {
		var ids []string
		require.NoError(t, db.Table(tableName).Where("org_id = ?", org.ID).Pluck("id", &ids).Error)
		recordIDs = append(recordIDs, ids...)
	}
	return recordIDs
}

func isRefusedWhenExpired(operation contract.Operation) bool {
	isRead := operation.Route.Method == http.MethodGet || operation.Route.Method == http.MethodHead
	return !isRead && operation.ID != "createOrg" && !slices.Contains(writesAllowedWhenExpired, operation.ID)
}

func TestExpiredTrialRefusesEveryOtherWrite(t *testing.T) {
	forEachOperation(t, isRefusedWhenExpired, func(_ *testing.T, _ contract.Operation, f operationFixture) {
		endTrial(f.org)

		f.caller.Send(f.request).RequireError(http.StatusForbidden, "trial_expired")
	})
}

func TestExpiredTrialAllowsReadsAndListedWrites(t *testing.T) {
	isAllowed := func(operation contract.Operation) bool { return !isRefusedWhenExpired(operation) }
	forEachOperation(t, isAllowed, func(t *testing.T, _ contract.Operation, f operationFixture) {
		endTrial(f.org)

		requireSuccess(t, f.caller.Send(f.request))
	})
}

func TestRepeatOfAStoredWriteSucceedsAfterTheTrialExpired(t *testing.T) {
	isRepeatable := func(operation contract.Operation) bool {
		return operation.IsIdempotent || operation.IsRepeatableWhenExpired
	}
	forEachOperation(t, isRepeatable, func(t *testing.T, _ contract.Operation, f operationFixture) {
		first := f.caller.Send(f.request)
		endTrial(f.org)

		require.JSONEq(t, string(first.Body), string(f.caller.Send(f.request).Body))
	})
}

// endTrial ends the trial without moving the clock, which would also expire the records that a request names.
func endTrial(org *apitest.Org) {
	org.Server.Platform.DB.Exec("UPDATE orgs SET trial_ends_at = ? WHERE id = ?", org.Server.Clock.Now(), org.ID)
}

func newRequest(method, path string, body any) apitest.Request {
	return apitest.Request{Method: method, Path: path, Body: body}
}

// useFixedRequest returns the builder of an operation that needs no records.
func useFixedRequest(method, path string, body any) buildRequest {
	return func(*apitest.Org, *apitest.Client) apitest.Request { return newRequest(method, path, body) }
}
