package seed

import (
	"github.com/google/uuid"

	"awning/internal/api"
)

// seedConversations are keyed by the member who talks with Omar.
var seedConversations = map[string][]seedMessage{
	"maya": {
		{age: 26 * hour, sender: "omar", body: "Could I swap my Saturday shift for Sunday this week?"},
		{age: 25 * hour, sender: "maya", body: "Yes, if Felix can cover the morning. I will ask him."},
		{age: 40 * minute, sender: "maya", body: "Felix said yes. The rota is updated."},
	},
	"felix": {
		{age: 3 * day, sender: "felix", body: "Do you have spare size 38 hangers at Old Town?"},
		{age: 3*day - 20*minute, sender: "omar", body: "Two boxes. They go on tomorrow's van."},
	},
}

// seedDirectMessages gives Omar conversations, each with a reaction to its second message.
func (s *seeder) seedDirectMessages() {
	omar := s.members["omar"]
	for memberKey, messages := range seedConversations {
		s.setAge(messages[0].age + minute)
		topicID := requireValue(s.Chat.OpenConversation(s.ctx, omar, s.members[memberKey].MemberID)).ID
		title := "omar/" + memberKey
		s.topics[title] = topicID
		lastReadSequence := s.sendMessages(seedTopic{title, messages})
		requireValue(s.Chat.MarkTopicRead(s.ctx, omar, topicID, lastReadSequence))
		requireValue(s.Chat.MarkTopicRead(s.ctx, s.members[memberKey], topicID, int64(len(messages))))

		answer := requireValue(s.Chat.ListMessages(s.ctx, omar, topicID, api.ListMessagesParams{})).Items[1]
		reaction := api.ReactionInput{ClientID: uuid.New(), Kind: api.ReactionKindThanks, IsActive: true}
		requireValue(s.Chat.SetReaction(s.ctx, s.members[messages[0].sender], answer.ID, reaction))
	}
}
