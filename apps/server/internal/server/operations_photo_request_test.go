package server_test

import (
	"net/http"

	"awning/internal/api"
	"awning/test/apitest"
)

// sendPhotoRequestAs has caller, as a manager for that moment, ask the location of respondent.
func sendPhotoRequestAs(org *apitest.Org, caller, respondent *apitest.Client) api.PhotoRequest {
	org.AssignLocation(org.CreateLocation("Downtown"), respondent)
	memberPath, originalRole := "/members/"+caller.MemberID.String(), caller.GetMe().Member.Role
	org.Admin.Patch(memberPath, apitest.Object{"role": api.RoleManager}).RequireStatus(http.StatusOK)
	request := caller.SendPhotoRequest(apitest.NewPhotoRequestInput("Winter window"))
	org.Admin.Patch(memberPath, apitest.Object{"role": originalRole}).RequireStatus(http.StatusOK)
	return request
}

// withSentPhotoRequest returns a builder for a request about a photo request that the caller sent.
func withSentPhotoRequest(method, pathSuffix string) buildRequest {
	return func(org *apitest.Org, caller *apitest.Client) apitest.Request {
		return newRequest(method, apitest.GetPhotoRequestPath(sendPhotoRequestAs(org, caller, org.Manager).ID)+pathSuffix, nil)
	}
}

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"listPhotoRequests": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			sendPhotoRequestAs(org, org.Manager, caller)
			return newRequest("GET", "/photo-requests", nil)
		},
		"getPhotoRequest":             withSentPhotoRequest("GET", ""),
		"getPhotoBoard":               withSentPhotoRequest("GET", "/board"),
		"exportPhotoBoard":            withSentPhotoRequest("GET", "/export"),
		"remindPhotoRequestLocations": withSentPhotoRequest("POST", "/remind"),
		"answerPhotoRequest": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			response := caller.GetPhotoRequest(sendPhotoRequestAs(org, org.Manager, caller).ID).Response
			input := caller.NewPhotoAnswerInput(1)
			input.TakenAt = new(org.Server.Clock.Now())
			return newRequest("POST", apitest.GetPhotoResponsePath(response.ID)+"/answers", input)
		},
		"reviewPhotoResponse": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			response := org.Manager.AnswerPhotoRequest(sendPhotoRequestAs(org, caller, org.Manager).ID, org.Manager.NewPhotoAnswerInput(1))
			return newRequest("POST", apitest.GetPhotoResponsePath(response.ID)+"/reviews", api.PhotoReviewInput{IsApproved: true, ResponseVersion: response.Version})
		},
	})
}
