package server_test

import (
	"awning/internal/api"
	"awning/test/apitest"
)

// withTemplate returns a builder for an action on a published template.
func withTemplate(method, action string, body any) buildRequest {
	return func(org *apitest.Org, _ *apitest.Client) apitest.Request {
		template := org.PublishTemplate(apitest.NewFormDefinition("Display audit"))
		return newRequest(method, apitest.GetTemplatePath(template.ID, action), body)
	}
}

// withOwnSubmission returns a builder for a request about a submission of the caller.
func withOwnSubmission(method, pathSuffix string, body any) buildRequest {
	return func(_ *apitest.Org, caller *apitest.Client) apitest.Request {
		return newRequest(method, apitest.GetSubmissionPath(caller.Submit(apitest.NewLeaveInput()).ID)+pathSuffix, body)
	}
}

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"listFormTemplates": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			org.PublishTemplate(apitest.NewFormDefinition("Display audit"))
			return newRequest("GET", "/form-templates", nil)
		},
		"createFormTemplate":  useFixedRequest("POST", "/form-templates", apitest.NewFormDefinition("Display audit")),
		"saveFormDraft":       withTemplate("PUT", "draft", apitest.NewFormDefinition("Window audit")),
		"discardFormDraft":    withTemplate("DELETE", "draft", nil),
		"publishFormTemplate": withTemplate("POST", "publish", nil),
		"retireFormTemplate":  withTemplate("POST", "retire", nil),
		"exportSubmissions":   withTemplate("GET", "export", nil),
		"listSubmissions": func(_ *apitest.Org, caller *apitest.Client) apitest.Request {
			caller.Submit(apitest.NewLeaveInput())
			return newRequest("GET", "/form-submissions?scope=pending", nil)
		},
		"createSubmission": func(*apitest.Org, *apitest.Client) apitest.Request {
			return newRequest("POST", "/form-submissions", apitest.NewLeaveInput())
		},
		"getSubmission":       withOwnSubmission("GET", "", nil),
		"setSubmissionStatus": withOwnSubmission("POST", "/status", apitest.Object{"status": api.SubmissionStatusWithdrawn}),
		"markSubmissionSeen":  withOwnSubmission("PUT", "/seen-marker", nil),
	})
}
