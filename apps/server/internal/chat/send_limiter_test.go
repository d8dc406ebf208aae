package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/test/apitest"
)

// exhaustBurst repeats one send, which is cheaper than storing 1,000 messages and counts the same.
func exhaustBurst(client *apitest.Client, topicID uuid.UUID) {
	input := apitest.NewTextInput("Hello")
	for range 1000 {
		client.SendMessage(topicID, input)
	}
}

func TestSendsPastTheBurstAreLimitedTo20ASecond(t *testing.T) {
	org, topic := setUpTopic(t)
	exhaustBurst(org.Member, topic.ID)
	org.Server.Clock.Advance(time.Second)

	responses := apitest.SendConcurrently(21, func(int) apitest.Response {
		return org.Member.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("Hello"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 1}, apitest.CountStatuses(responses))
}

func TestOneMembersBurstDoesNotLimitAnother(t *testing.T) {
	org, topic := setUpTopic(t)
	exhaustBurst(org.Member, topic.ID)

	org.Manager.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("Hello")).RequireStatus(http.StatusCreated)
}
