package server_test

import (
	"awning/internal/api"
	"awning/test/apitest"
)

// withSharedTopic returns a builder for a request about a topic that holds one message from the admin.
func withSharedTopic(build func(topic api.Topic) apitest.Request) buildRequest {
	return func(org *apitest.Org, _ *apitest.Client) apitest.Request {
		topic := org.CreateSharedTopic()
		org.Admin.SendText(topic.ID, "Hello")
		return build(topic)
	}
}

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"createWorkspace": useFixedRequest("POST", "/workspaces", apitest.Object{"name": "Stores", "memberIds": []string{}}),
		"listWorkspaces":  withSharedTopic(func(api.Topic) apitest.Request { return newRequest("GET", "/workspaces", nil) }),
		"listUnread":      withSharedTopic(func(api.Topic) apitest.Request { return newRequest("GET", "/unread", nil) }),
		"getWorkspace": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("GET", apitest.GetWorkspacePath(topic.WorkspaceID), nil)
		}),
		"listOrgWorkspaces": withSharedTopic(func(api.Topic) apitest.Request { return newRequest("GET", "/org-workspaces", nil) }),
		"renameWorkspace": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("PATCH", apitest.GetWorkspacePath(topic.WorkspaceID), apitest.Object{"name": "Shops"})
		}),
		"leaveWorkspace": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("POST", apitest.GetWorkspacePath(topic.WorkspaceID)+"/leave", nil)
		}),
		"addWorkspaceMembers": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			path := apitest.GetWorkspacePath(caller.CreateWorkspace("Stores").ID) + "/members"
			return newRequest("POST", path, apitest.Object{"memberIds": []string{org.Member.MemberID.String()}})
		},
		"removeWorkspaceMember": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("DELETE", apitest.GetWorkspacePath(org.CreateSharedTopic().WorkspaceID)+"/members/"+org.Member.MemberID.String(), nil)
		},
		"listTopics": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("GET", apitest.GetWorkspacePath(topic.WorkspaceID)+"/topics", nil)
		}),
		"createTopic": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("POST", apitest.GetWorkspacePath(topic.WorkspaceID)+"/topics", apitest.Object{"title": "Deliveries"})
		}),
		"getTopic": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("GET", "/topics/"+topic.ID.String(), nil)
		}),
		"listMessages": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("GET", apitest.GetMessagesPath(topic.ID), nil)
		}),
		"sendMessage": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			input := apitest.NewTextInput("@Admin")
			input.Mentions = []api.Mention{{MemberID: org.Admin.MemberID, Text: "@Admin"}}
			return newRequest("POST", apitest.GetMessagesPath(org.CreateSharedTopic().ID), input)
		},
		"markTopicRead": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("PUT", "/topics/"+topic.ID.String()+"/read-marker", apitest.Object{"sequence": 1})
		}),
		"updateTopic": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			topic := caller.CreateTopic(org.CreateSharedTopic().WorkspaceID, "Deliveries")
			return newRequest("PATCH", "/topics/"+topic.ID.String(), apitest.Object{"archived": true})
		},
		"deleteMessage": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			return newRequest("DELETE", "/messages/"+caller.SendText(org.CreateSharedTopic().ID, "Hello").ID.String(), nil)
		},
	})
}
