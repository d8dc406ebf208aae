package server_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestDataOfRelease010Opens(t *testing.T) {
	server := apitest.UpgradeFromRelease(t, "../../test/fixtures/0.1.0")
	server.Clock.Set(time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC))
	const managerEmail = "96e593d6-32aa-46a9-89a2-f86793265b1d@test.example"
	topicID := uuid.MustParse("de5048ab-05eb-4346-8ef3-d0f7d609181e")
	messagesPath := apitest.GetMessagesPath(topicID)

	for _, read := range []struct{ name, path, expectedText string }{
		{"members", "/members", "Sam Adler"},
		{"teams", "/teams", "East"},
		{"locations", "/locations", "Downtown"},
		{"workspaces", "/workspaces", "Stores"},
		{"messages", messagesPath, `"body":"The red scarf is in the window"`},
		{"quotes", messagesPath, `"excerpt":"The red scarf is in the window"`},
		{"read markers", "/unread", `"lastReadSequence":2`},
		{"events", "/events?after=0", "message.deleted"},
		{"photos", "/attachments/c7b642bc-8d6e-41fb-a139-00aa936bf871", "JFIF"},
		{"gallery", "/gallery", "c7b642bc-8d6e-41fb-a139-00aa936bf871"},
		{"search", "/search?q=scarf", " is in the window"},
		{"tasks", "/tasks?role=assignee&filter=active", "Restock"},
		{"task comments", "/tasks/0a40905b-5ec6-461c-9df1-fd55477ba50f/activity", "Knitwear first"},
		{"broadcasts", "/broadcasts?filter=to_acknowledge", "Winter window"},
		{"templates", "/form-templates", "Display audit"},
		{"submissions", "/form-submissions?scope=pending", "2027-03-01"},
	} {
		t.Run(read.name, func(t *testing.T) {
			response := server.ForSubtest(t).SignIn(managerEmail).Get(read.path).RequireStatus(http.StatusOK)

			require.Contains(t, string(response.Body), read.expectedText)
		})
	}

	t.Run("a new message continues the topic", func(t *testing.T) {
		manager := server.ForSubtest(t).SignIn(managerEmail)

		sent := apitest.Decode[api.Message](manager.Post(messagesPath, apitest.NewTextInput("After the upgrade")))

		require.EqualValues(t, 5, sent.Sequence)
	})
}
