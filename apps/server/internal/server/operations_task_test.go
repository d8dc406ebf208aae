package server_test

import (
	"awning/internal/api"
	"awning/test/apitest"
)

// withOwnTask returns a builder for a request about a task that the caller assigned to the manager.
// The request's path is the task's path followed by pathSuffix, and its body is fields with a new clientId.
func withOwnTask(method, pathSuffix string, fields apitest.Object) buildRequest {
	return func(org *apitest.Org, caller *apitest.Client) apitest.Request {
		var body any
		if fields != nil {
			body = apitest.WithClientID(fields)
		}
		return newRequest(method, apitest.GetTaskPath(caller.AssignTask("Restock", org.Manager).ID)+pathSuffix, body)
	}
}

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"createTask": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("POST", "/tasks", apitest.NewTaskInput("Restock", org.Manager))
		},
		"listTasks": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			org.Manager.AssignTask("Restock", caller)
			return newRequest("GET", "/tasks", nil)
		},
		"markTasksSeen": func(org *apitest.Org, caller *apitest.Client) apitest.Request {
			task := org.Manager.AssignTask("Restock", caller)
			return newRequest("PUT", "/task-seen-markers", api.TaskSeenInput{Items: []api.TaskSeenMarker{{TaskID: task.ID, Version: task.Version}}})
		},
		"listTopicTasks": withSharedTopic(func(topic api.Topic) apitest.Request {
			return newRequest("GET", "/topics/"+topic.ID.String()+"/tasks", nil)
		}),
		"getTask":          withOwnTask("GET", "", nil),
		"listTaskActivity": withOwnTask("GET", "/activity", nil),
		"updateTask":       withOwnTask("PATCH", "", apitest.Object{"title": "Restock knitwear"}),
		"changeTaskStatus": withOwnTask("POST", "/status", apitest.Object{"status": "in_progress"}),
		"addTaskComment":   withOwnTask("POST", "/comments", apitest.Object{"body": "On it"}),
	})
}
