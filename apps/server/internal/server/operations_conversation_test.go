package server_test

import (
	"awning/internal/api"
	"awning/test/apitest"
)

// withManagerMessage returns a builder for a request about a message from the manager in a shared topic.
func withManagerMessage(build func(org *apitest.Org, message api.Message) apitest.Request) buildRequest {
	return func(org *apitest.Org, _ *apitest.Client) apitest.Request {
		return build(org, org.Manager.SendText(org.CreateSharedTopic().ID, "Hello"))
	}
}

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"openConversation": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("POST", "/conversations", apitest.Object{"memberId": org.Manager.MemberID})
		},
		"listConversations": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			caller.OpenConversation(org.Admin)
			return newRequest("GET", "/conversations", nil)
		},
		"setReaction": withManagerMessage(func(_ *apitest.Org, message api.Message) apitest.Request {
			return apitest.NewReactionRequest(message.ID, true)
		}),
		"getPreferences": useFixedRequest("GET", "/preferences", nil),
		"setMute":        withSharedTopic(func(topic api.Topic) apitest.Request { return apitest.NewMuteRequest(topic.ID, true) }),
		"setQuietHours": func(*apitest.Org, *apitest.Client) apitest.Request {
			return apitest.NewQuietHoursRequest(&api.QuietHours{StartMinute: 1320, EndMinute: 420, TimeZone: "Europe/Oslo"})
		},
		"setBlock": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return apitest.NewBlockRequest(org.Manager, true)
		},
		"reportMessage": withManagerMessage(func(_ *apitest.Org, message api.Message) apitest.Request {
			return apitest.NewReportRequest(message.ID)
		}),
		"listReports": withManagerMessage(func(org *apitest.Org, message api.Message) apitest.Request {
			org.Member.ReportMessage(message.ID)
			return newRequest("GET", "/reports", nil)
		}),
		"resolveReport": withManagerMessage(func(org *apitest.Org, message api.Message) apitest.Request {
			return apitest.NewResolutionRequest(org.Member.ReportMessage(message.ID), api.ReportResolutionRemoved)
		}),
	})
}
