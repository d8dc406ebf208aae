package chat_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func sendNumberedMessages(client *apitest.Client, topicID uuid.UUID, count int) {
	for index := range count {
		client.SendText(topicID, strconv.Itoa(index+1))
	}
}

func sendReply(client *apitest.Client, original api.Message) api.Message {
	input := apitest.NewTextInput("Answer")
	input.ReplyTo = &original.ID
	return client.SendMessage(original.TopicID, input)
}

func listSequences(messages []api.Message) []int64 {
	sequences := []int64{}
	for _, message := range messages {
		sequences = append(sequences, message.Sequence)
	}
	return sequences
}

func TestMessagePageCoversTheRequestedRange(t *testing.T) {
	org, topic := setUpTopic(t)
	sendNumberedMessages(org.Member, topic.ID, 10)

	for _, testCase := range []struct {
		query              string
		expectedSequences  []int64
		expectedNextCursor *string
	}{
		{"", []int64{8, 9, 10}, new("8")},
		{"before=8", []int64{5, 6, 7}, new("5")},
		{"before=3", []int64{1, 2}, nil},
		{"before=0", []int64{}, nil},
		{"after=0", []int64{1, 2, 3}, new("3")},
		{"after=8", []int64{9, 10}, nil},
		{"after=9223372036854775807", []int64{}, nil},
		{"around=5", []int64{4, 5, 6}, new("4")},
		{"around=1", []int64{1, 2, 3}, nil},
		{"around=999", []int64{8, 9, 10}, new("8")},
	} {
		page := apitest.Decode[api.MessagePage](org.Manager.Get(apitest.GetMessagesPath(topic.ID) + "?limit=3&" + testCase.query))

		require.Equal(t, testCase.expectedSequences, listSequences(page.Items), testCase.query)
		require.Equal(t, testCase.expectedNextCursor, page.NextCursor, testCase.query)
	}
}

func TestMessagePageRefusesTwoAnchors(t *testing.T) {
	org, topic := setUpTopic(t)

	org.Member.Get(apitest.GetMessagesPath(topic.ID)+"?before=5&after=1").RequireError(http.StatusBadRequest, "invalid_input")
}

func TestReplyQuotesTheStartOfItsOriginal(t *testing.T) {
	org, topic := setUpTopic(t)
	original := org.Manager.SendText(topic.ID, strings.Repeat("春", 200))

	reply := sendReply(org.Member, original)

	require.Equal(t, api.MessageQuote{
		ID: original.ID, Sequence: 1, SenderID: org.Manager.MemberID, Kind: api.MessageKindText, Excerpt: new(strings.Repeat("春", 140) + "…"),
	}, *reply.Quote)
}

func TestReplyCannotQuoteAnotherTopic(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Answer")
	input.ReplyTo = new(org.Manager.SendText(org.CreateSharedTopic().ID, "Elsewhere").ID)

	response := org.Member.Post(apitest.GetMessagesPath(topic.ID), input)

	require.Contains(t, *response.RequireError(http.StatusBadRequest, "invalid_input").Fields, "replyTo")
}

func TestQueuedReplyToAMessageDeletedMeanwhileIsDelivered(t *testing.T) {
	org, topic := setUpTopic(t)
	original := org.Manager.SendText(topic.ID, "Question")
	deleteMessage(org.Manager, original.ID).RequireStatus(http.StatusOK)

	require.True(t, sendReply(org.Member, original).Quote.Deleted)
}
