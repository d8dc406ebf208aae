package seed

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"awning/dev/illustration"
	"awning/internal/api"
)

// unreadAge is the age below which seeded messages stay unread.
const unreadAge = 3 * time.Hour

type seedWorkspace struct {
	name string
	// memberKeys starts with the creator.
	memberKeys string
	topics     []seedTopic
}

type seedTopic struct {
	title    string
	messages []seedMessage
}

type seedMessage struct {
	age      time.Duration
	sender   string
	body     string
	scene    illustration.Scene
	location string
	// isReply quotes the previous message.
	isReply   bool
	isDeleted bool
}

func (s *seeder) seedChat() {
	for _, workspace := range seedWorkspaces {
		memberKeys := strings.Fields(workspace.memberKeys)
		var memberIDs []uuid.UUID
		for _, memberKey := range memberKeys {
			memberIDs = append(memberIDs, s.members[memberKey].MemberID)
		}
		creator := s.members[memberKeys[0]]
		s.setAge(workspace.topics[0].messages[0].age + time.Hour)
		workspaceID := requireValue(s.Chat.CreateWorkspace(s.ctx, creator, api.WorkspaceInput{Name: workspace.name, MemberIDs: memberIDs})).ID
		for _, topic := range workspace.topics {
			s.setAge(topic.messages[0].age + time.Minute)
			s.topics[topic.title] = requireValue(s.Chat.CreateTopic(s.ctx, creator, workspaceID, api.TopicInput{Title: topic.title})).ID
			lastReadSequence := s.sendMessages(topic)
			for _, memberKey := range memberKeys {
				requireValue(s.Chat.MarkTopicRead(s.ctx, s.members[memberKey], s.topics[topic.title], lastReadSequence))
			}
		}
	}
	requireValue(s.Chat.UpdateTopic(s.ctx, s.members["maya"], s.topics["Stocktake"], api.TopicChanges{Archived: new(true)}))
}

func (s *seeder) sendMessages(topic seedTopic) (lastReadSequence int64) {
	var previous api.Message
	for index, message := range topic.messages {
		s.setAge(message.age)
		input := api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindText, Body: &message.body}
		if message.scene != "" {
			input.Kind, input.AttachmentID = api.MessageKindImage, new(s.uploadIllustration(message.sender, message.scene, index+len(topic.title)))
			input.LocationID = new(s.locations[message.location])
		}
		if message.isReply {
			input.ReplyTo = new(previous.ID)
		}
		previous = requireValue(s.Chat.SendMessage(s.ctx, s.members[message.sender], s.topics[topic.title], input))
		if message.isDeleted {
			requireValue(s.Chat.DeleteMessage(s.ctx, s.members[message.sender], previous.ID))
		}
		if message.age >= unreadAge {
			lastReadSequence = previous.Sequence
		}
	}
	return lastReadSequence
}
