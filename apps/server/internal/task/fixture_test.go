package task_test

import (
	"testing"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

// setUpTask returns an organization whose manager assigned "Restock" to its member.
func setUpTask(t *testing.T) (*apitest.Org, api.Task) {
	org := apitest.NewServer(t).CreateOrg()
	return org, org.Manager.AssignTask("Restock", org.Member)
}

func getTask(client *apitest.Client, task api.Task) api.Task {
	return apitest.Decode[api.Task](client.Get(apitest.GetTaskPath(task.ID)))
}

func patchTask(client *apitest.Client, task api.Task, fields apitest.Object) apitest.Response {
	return client.Patch(apitest.GetTaskPath(task.ID), apitest.WithClientID(fields))
}

func reassignTask(client *apitest.Client, task api.Task, assignee *apitest.Client) api.Task {
	return apitest.Decode[api.Task](patchTask(client, task, apitest.Object{"assigneeId": assignee.MemberID}))
}

func postStatus(client *apitest.Client, task api.Task, status api.TaskStatus) apitest.Response {
	return client.Post(apitest.GetTaskPath(task.ID)+"/status", apitest.WithClientID(apitest.Object{"status": status}))
}

// moveToStatus takes an open task to status through the allowed transitions.
func moveToStatus(client *apitest.Client, task api.Task, status api.TaskStatus) api.Task {
	if status == api.TaskStatusDone {
		task = moveToStatus(client, task, api.TaskStatusInProgress)
	}
	if status == api.TaskStatusOpen {
		return task
	}
	return apitest.Decode[api.Task](postStatus(client, task, status))
}

func postComment(client *apitest.Client, task api.Task, fields apitest.Object) apitest.Response {
	return client.Post(apitest.GetTaskPath(task.ID)+"/comments", apitest.WithClientID(fields))
}

func addComment(client *apitest.Client, task api.Task, body string) api.TaskActivity {
	return apitest.Decode[api.TaskActivity](postComment(client, task, apitest.Object{"body": body}))
}

func addProof(client *apitest.Client, task api.Task) api.TaskActivity {
	return apitest.Decode[api.TaskActivity](postComment(client, task, apitest.Object{"attachmentId": client.UploadPhoto().ID}))
}

func listActivity(client *apitest.Client, task api.Task) []api.TaskActivity {
	return apitest.Decode[api.TaskActivityPage](client.Get(apitest.GetTaskPath(task.ID) + "/activity")).Items
}

func markSeen(client *apitest.Client, task api.Task) []api.Task {
	input := api.TaskSeenInput{Items: []api.TaskSeenMarker{{TaskID: task.ID, Version: task.Version}}}
	return apitest.Decode[api.TaskPage](client.Put("/task-seen-markers", input)).Items
}

// listTitles follows every cursor of a task list, two tasks at a time. path ends with "?" or "&".
func listTitles(client *apitest.Client, path string) []string {
	titles := []string{}
	for cursorQuery := ""; ; {
		page := apitest.Decode[api.TaskPage](client.Get(path + "limit=2" + cursorQuery))
		for _, task := range page.Items {
			titles = append(titles, task.Title)
		}
		if page.NextCursor == nil {
			return titles
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}
}
