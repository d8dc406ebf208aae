package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func countUpTo(last int64) []int64 {
	var sequences []int64
	for index := range last {
		sequences = append(sequences, index+1)
	}
	return sequences
}

func TestResendOverHTTPAfterALostAckReturnsTheStoredMessage(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Hello")
	socket := org.Member.OpenSocket()
	socket.SendFrame("message.send", apitest.Object{"clientId": input.ClientID, "topicId": topic.ID, "kind": "text", "body": "Hello"})
	ack := apitest.WaitForFrame[api.FrameAck](socket, "ack")

	require.Equal(t, ack.Message, org.Member.SendMessage(topic.ID, input))
	require.Len(t, apitest.ListEventData[api.Message](org.Manager, "message.new"), 1)
}

func TestResendIsAckedAfterTheSenderLeftTheWorkspace(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Goodbye")
	stored := org.Member.SendMessage(topic.ID, input)
	org.Manager.RemoveFromWorkspace(topic.WorkspaceID, org.Member).RequireStatus(http.StatusNoContent)

	require.Equal(t, stored, org.Member.SendMessage(topic.ID, input))
}

func TestAnotherMembersClientIDCannotReplaceTheirMessage(t *testing.T) {
	org, topic := setUpTopic(t)
	original := org.Member.SendText(topic.ID, "Original")
	input := apitest.NewTextInput("Replacement")
	input.ClientID = original.ID

	org.Manager.Post(apitest.GetMessagesPath(topic.ID), input).RequireStatus(http.StatusConflict)

	require.Equal(t, []api.Message{original}, org.Member.ListMessages(topic.ID))
}

func TestMessagesOfOneMillisecondKeepTheirOrder(t *testing.T) {
	org, topic := setUpTopic(t)

	first, second := org.Member.SendText(topic.ID, "A"), org.Member.SendText(topic.ID, "B")

	require.Equal(t, first.CreatedAt, second.CreatedAt)
	require.Equal(t, []api.Message{first, second}, org.Manager.ListMessages(topic.ID))
}

func TestAnswerFollowsItsQuestionWhenTheClockWasTenMinutesFast(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Server.Clock.Advance(10 * time.Minute)
	question := org.Member.SendText(topic.ID, "Question")
	org.Server.Clock.Advance(-10 * time.Minute)

	answer := org.Manager.SendText(topic.ID, "Answer")

	require.Equal(t, []api.Message{question, answer}, org.Admin.ListMessages(topic.ID))
	require.False(t, answer.CreatedAt.Before(question.CreatedAt))
}

func TestConcurrentSendsArriveLiveInSequenceOrderWithoutGaps(t *testing.T) {
	org, topic := setUpTopic(t)
	socket := org.Manager.OpenSocket()

	apitest.SendConcurrently(20, func(int) apitest.Response {
		return org.Member.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("Hello"))
	})

	var received []api.Message
	for range 20 {
		received = append(received, apitest.WaitForFrame[api.Message](socket, "message.new"))
	}
	require.Equal(t, countUpTo(20), listSequences(received))
}

func TestCatchUpDelivers120MissedMessagesOnce(t *testing.T) {
	org, topic := setUpTopic(t)

	sendNumberedMessages(org.Member, topic.ID, 120)

	require.Equal(t, countUpTo(120), listSequences(apitest.ListEventData[api.Message](org.Manager, "message.new")))
}

func TestMessageSentWhileASocketOpensArrivesByCatchUpOrLive(t *testing.T) {
	org, topic := setUpTopic(t)
	sent := make(chan api.Message)
	go func() { sent <- org.Member.SendText(topic.ID, "During the connection") }()

	socket := org.Manager.OpenSocket()
	received := apitest.ListEventData[api.Message](org.Manager, "message.new")
	if len(received) == 0 {
		received = append(received, apitest.WaitForFrame[api.Message](socket, "message.new"))
	}

	require.Equal(t, []api.Message{<-sent}, received)
}
