package task

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/pagination"
)

// Handler serves the task routes.
type Handler struct {
	Service *Service
}

func (h Handler) ListTasks(ctx context.Context, request api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	role, filter := api.TaskRoleAssignee, api.TaskFilterActive
	if request.Params.Role != nil {
		role = *request.Params.Role
	}
	if request.Params.Filter != nil {
		filter = *request.Params.Filter
	}
	page, err := h.Service.ListTasks(ctx, access.GetPrincipal(ctx), role, filter, pagination.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListTasks200JSONResponse(page), err
}

func (h Handler) ListTopicTasks(ctx context.Context, request api.ListTopicTasksRequestObject) (api.ListTopicTasksResponseObject, error) {
	page, err := h.Service.ListTopicTasks(ctx, access.GetPrincipal(ctx), request.ID, pagination.Params(request.Params))
	return api.ListTopicTasks200JSONResponse(page), err
}

func (h Handler) CreateTask(ctx context.Context, request api.CreateTaskRequestObject) (api.CreateTaskResponseObject, error) {
	task, err := h.Service.CreateTask(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateTask201JSONResponse(task), err
}

func (h Handler) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	task, err := h.Service.GetTask(ctx, access.GetPrincipal(ctx), request.ID)
	return api.GetTask200JSONResponse(task), err
}

func (h Handler) UpdateTask(ctx context.Context, request api.UpdateTaskRequestObject) (api.UpdateTaskResponseObject, error) {
	task, err := h.Service.UpdateTask(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.UpdateTask200JSONResponse(task), err
}

func (h Handler) ChangeTaskStatus(ctx context.Context, request api.ChangeTaskStatusRequestObject) (api.ChangeTaskStatusResponseObject, error) {
	task, err := h.Service.ChangeStatus(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.ChangeTaskStatus200JSONResponse(task), err
}

func (h Handler) AddTaskComment(ctx context.Context, request api.AddTaskCommentRequestObject) (api.AddTaskCommentResponseObject, error) {
	comment, err := h.Service.AddComment(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.AddTaskComment201JSONResponse(comment), err
}

func (h Handler) ListTaskActivity(ctx context.Context, request api.ListTaskActivityRequestObject) (api.ListTaskActivityResponseObject, error) {
	page, err := h.Service.ListActivity(ctx, access.GetPrincipal(ctx), request.ID, pagination.Params(request.Params))
	return api.ListTaskActivity200JSONResponse(page), err
}

func (h Handler) MarkTasksSeen(ctx context.Context, request api.MarkTasksSeenRequestObject) (api.MarkTasksSeenResponseObject, error) {
	page, err := h.Service.MarkSeen(ctx, access.GetPrincipal(ctx), request.Body.Items)
	return api.MarkTasksSeen200JSONResponse(page), err
}
