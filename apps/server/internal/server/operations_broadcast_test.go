package server_test

import (
	"net/http"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/test/apitest"
)

// withReceivedDirective returns a builder for a request about a directive that the admin sent to everyone.
func withReceivedDirective(method, pathSuffix string, body any) buildRequest {
	return func(org *apitest.Org, _ *apitest.Client) apitest.Request {
		directive := org.Admin.SendBroadcast(apitest.NewDirectiveInput("Winter window"))
		return newRequest(method, apitest.GetBroadcastPath(directive.ID)+pathSuffix, body)
	}
}

// withSentDirective returns a builder for a request about a directive that the caller sent while they were a manager.
func withSentDirective(method, pathSuffix string) buildRequest {
	return func(org *apitest.Org, caller *apitest.Client) apitest.Request {
		memberPath, originalRole := "/members/"+caller.MemberID.String(), caller.GetMe().Member.Role
		org.Admin.Patch(memberPath, apitest.Object{"role": api.RoleManager}).RequireStatus(http.StatusOK)
		directive := caller.SendBroadcast(apitest.NewDirectiveInput("Winter window"))
		org.Admin.Patch(memberPath, apitest.Object{"role": originalRole}).RequireStatus(http.StatusOK)
		return newRequest(method, apitest.GetBroadcastPath(directive.ID)+pathSuffix, nil)
	}
}

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"sendBroadcast": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			org.AssignLocation(org.CreateLocation("Downtown"), org.Member)
			return newRequest("POST", "/broadcasts", apitest.NewPhotoRequestInput("Winter window"))
		},
		"listBroadcasts": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			org.Admin.SendBroadcast(apitest.NewDirectiveInput("Winter window"))
			return newRequest("GET", "/broadcasts", nil)
		},
		"getBroadcast":              withReceivedDirective("GET", "", nil),
		"markBroadcastRead":         withReceivedDirective("PUT", "/read", nil),
		"acknowledgeBroadcast":      withReceivedDirective("POST", "/acknowledge", apitest.Object{"clientId": uuid.New()}),
		"listBroadcastReceipts":     withSentDirective("GET", "/receipts?status=pending"),
		"remindBroadcastRecipients": withSentDirective("POST", "/remind"),
		"retractBroadcast":          withSentDirective("DELETE", ""),
	})
}
