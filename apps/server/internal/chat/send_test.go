package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

func setUpTopic(t *testing.T) (*apitest.Org, api.Topic) {
	org := apitest.NewServer(t).CreateOrg()
	return org, org.CreateSharedTopic()
}

func TestSocketSendIsAckedWithTheStoredID(t *testing.T) {
	org, topic := setUpTopic(t)
	socket := org.Member.OpenSocket()
	clientID := uuid.New()

	socket.SendFrame("message.send", apitest.Object{"clientId": clientID, "topicId": topic.ID, "kind": "text", "body": "Hello"})

	ack := apitest.WaitForFrame[api.FrameAck](socket, "ack")
	require.Equal(t, clientID, ack.ClientID)
	require.Equal(t, org.Member.ListMessages(topic.ID)[0].ID, ack.ID)
}

func TestInvalidFrameIsAnsweredWithItsClientID(t *testing.T) {
	org, topic := setUpTopic(t)
	socket := org.Member.OpenSocket()
	clientID := uuid.NewString()

	socket.SendFrame("message.send", apitest.Object{"clientId": clientID, "topicId": topic.ID, "kind": "text", "body": strings.Repeat("a", 4001)})

	frameError := apitest.WaitForFrame[api.FrameError](socket, "error")
	require.Equal(t, clientID, *frameError.ClientID)
	require.Contains(t, frameError.Message, "4000")
}

func TestConnectedMemberReceivesAMessageLive(t *testing.T) {
	org, topic := setUpTopic(t)
	socket := org.Manager.OpenSocket()

	sent := org.Member.SendPhoto(topic.ID, new(org.CreateLocation("Downtown").ID))

	require.Equal(t, sent, apitest.WaitForFrame[api.Message](socket, "message.new"))
}

func TestConcurrentRepeatsStoreOneMessage(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Hello")

	responses := apitest.SendConcurrently(6, func(int) apitest.Response { return org.Member.Post(apitest.GetMessagesPath(topic.ID), input) })

	require.Equal(t, map[int]int{http.StatusCreated: 6}, apitest.CountStatuses(responses))
	require.Len(t, org.Member.ListMessages(topic.ID), 1)
}

func TestMessageOf4000EmojiIsAccepted(t *testing.T) {
	org, topic := setUpTopic(t)
	body := strings.Repeat("🧣", 4000)

	require.Equal(t, body, *org.Member.SendText(topic.ID, body).Body)
}

func TestNULCharacterIsRefused(t *testing.T) {
	org, topic := setUpTopic(t)

	org.Member.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("a\x00b")).RequireError(http.StatusBadRequest, "invalid_character")
}

func TestMemberOutsideTheWorkspaceCannotSend(t *testing.T) {
	org, topic := setUpTopic(t)
	outsider := org.AddMember(api.RoleAdmin, "Outside Admin")

	outsider.Post(apitest.GetMessagesPath(topic.ID), apitest.NewTextInput("Hello")).RequireError(http.StatusNotFound, "not_found")
}

func TestMarkupIsStoredAsTyped(t *testing.T) {
	org, topic := setUpTopic(t)

	org.Member.SendText(topic.ID, "<b>x</b>\n  &amp;")

	require.Equal(t, "<b>x</b>\n  &amp;", *org.Manager.ListMessages(topic.ID)[0].Body)
}

func TestMessageWhoseContentContradictsItsKindIsRefused(t *testing.T) {
	org, topic := setUpTopic(t)

	for _, input := range []api.MessageInput{
		apitest.NewTextInput(" \n "),
		{ClientID: uuid.New(), Kind: api.MessageKindImage},
		{ClientID: uuid.New(), Kind: api.MessageKindText, Body: new("Hello"), AttachmentID: new(org.Member.UploadPhoto().ID)},
	} {
		org.Member.Post(apitest.GetMessagesPath(topic.ID), input).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestKindFollowsTheUploadedBytes(t *testing.T) {
	org, topic := setUpTopic(t)
	document := org.Member.UploadFile("Витрина 春 50%.pdf", []byte("%PDF-1.4\n"))

	message := org.Member.SendMessage(topic.ID, api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindImage, AttachmentID: &document.ID})

	require.Equal(t, api.MessageKindFile, message.Kind)
	require.Equal(t, "Витрина 春 50%.pdf", message.Attachment.FileName)
}

func TestAnotherMembersUnsentUploadCannotBeAttached(t *testing.T) {
	org, topic := setUpTopic(t)
	input := api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindImage, AttachmentID: new(org.Manager.UploadPhoto().ID)}

	org.Member.Post(apitest.GetMessagesPath(topic.ID), input).RequireError(http.StatusConflict, "attachment_missing")
}

func TestLocationOfAnotherOrganizationIsRefused(t *testing.T) {
	org, topic := setUpTopic(t)
	input := apitest.NewTextInput("Hello")
	input.LocationID = new(org.Server.CreateOrg().CreateLocation("Elsewhere").ID)

	org.Member.Post(apitest.GetMessagesPath(topic.ID), input).RequireError(http.StatusBadRequest, "invalid_input")
}
