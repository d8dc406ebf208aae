package apitest

import (
	"maps"

	"github.com/google/uuid"

	"awning/internal/api"
)

// GetTaskPath returns the path of a task.
func GetTaskPath(taskID uuid.UUID) string { return "/tasks/" + taskID.String() }

// NewTaskInput returns the body of a task with a new clientId.
func NewTaskInput(title string, assignee *Client) api.TaskInput {
	return api.TaskInput{ClientID: uuid.New(), Title: title, AssigneeID: assignee.MemberID}
}

// CreateTask creates a task from input.
func (c *Client) CreateTask(input api.TaskInput) api.Task {
	c.server.t.Helper()
	return Decode[api.Task](c.Post("/tasks", input))
}

// AssignTask creates a task without a due time.
func (c *Client) AssignTask(title string, assignee *Client) api.Task {
	return c.CreateTask(NewTaskInput(title, assignee))
}

// WithClientID returns a copy of fields with a new clientId.
func WithClientID(fields Object) Object {
	body := Object{"clientId": uuid.New()}
	maps.Copy(body, fields)
	return body
}
