package task_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

// transitionCase holds "allowed" or an error code for each participant. The app's tests read the same file.
type transitionCase struct {
	From, To          api.TaskStatus
	Creator, Assignee string
}

var statusesByErrorCode = map[string]int{
	"forbidden":          http.StatusForbidden,
	"not_found":          http.StatusNotFound,
	"invalid_transition": http.StatusConflict,
	"status_unchanged":   http.StatusConflict,
	"task_cancelled":     http.StatusConflict,
}

func TestEveryCombinationOfStatusActionAndActor(t *testing.T) {
	content, err := os.ReadFile("testdata/transition_cases.json")
	require.NoError(t, err)
	var cases []transitionCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.Len(t, cases, 4*4)
	server := apitest.NewServer(t)
	org := server.CreateOrg()
	clientsByActor := map[string]*apitest.Client{"creator": org.Manager, "assignee": org.Member, "admin": org.Admin}

	for _, c := range cases {
		for actor, expectedResult := range map[string]string{"creator": c.Creator, "assignee": c.Assignee, "admin": "not_found"} {
			t.Run(fmt.Sprintf("%s to %s by %s", c.From, c.To, actor), func(t *testing.T) {
				creator := org.Manager.ConnectTo(server.ForSubtest(t))
				task := moveToStatus(creator, creator.AssignTask("Restock", org.Member), c.From)

				response := postStatus(clientsByActor[actor].ConnectTo(server.ForSubtest(t)), task, c.To)

				if expectedResult == "allowed" {
					require.Equal(t, c.To, apitest.Decode[api.Task](response).Status)
				} else {
					response.RequireError(statusesByErrorCode[expectedResult], expectedResult)
					require.Equal(t, task, getTask(creator, task))
				}
			})
		}
	}
}

func TestRepeatedStatusChangeDoesNotUndoALaterOne(t *testing.T) {
	org, task := setUpTask(t)
	moveToStatus(org.Member, task, api.TaskStatusInProgress)
	path, completion := apitest.GetTaskPath(task.ID)+"/status", apitest.WithClientID(apitest.Object{"status": "done"})
	org.Member.Post(path, completion).RequireStatus(http.StatusOK)
	postStatus(org.Manager, task, api.TaskStatusOpen).RequireStatus(http.StatusOK)

	repeated := apitest.Decode[api.Task](org.Member.Post(path, completion))

	require.Equal(t, api.TaskStatusOpen, repeated.Status)
}

func TestOneOfConcurrentStatusChangesWins(t *testing.T) {
	org, task := setUpTask(t)

	responses := apitest.SendConcurrently(6, func(int) apitest.Response { return postStatus(org.Member, task, api.TaskStatusInProgress) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, apitest.CountStatuses(responses))
}

func TestCreatorReceivesAStatusChangeLive(t *testing.T) {
	org, task := setUpTask(t)
	socket := org.Manager.OpenSocket()

	started := moveToStatus(org.Member, task, api.TaskStatusInProgress)

	require.Equal(t, started, apitest.WaitForFrame[api.Task](socket, "task.updated"))
}
