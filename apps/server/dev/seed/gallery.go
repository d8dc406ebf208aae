package seed

import (
	"strings"

	"awning/dev/illustration"
	"awning/internal/api"
)

var floorCheckTopic = seedTopic{"Floor check", []seedMessage{
	{age: 29 * hour, sender: "maya", body: "One photo of your shop floor before opening, please."},
	{age: 28 * hour, sender: "felix", scene: illustration.SceneRail, location: "Downtown"},
	{age: 27 * hour, sender: "noor", scene: illustration.SceneWindow, location: "Airport"},
	{age: 230 * minute, sender: "lena", scene: illustration.SceneRail, location: "Airport", body: "Winter coats are out."},
	{age: 220 * minute, sender: "priya", scene: illustration.SceneWindow, location: "Riverside"},
	{age: 210 * minute, sender: "felix", scene: illustration.SceneShelves, location: "Downtown"},
	{age: 200 * minute, sender: "jonas", scene: illustration.SceneShelves, location: "Riverside", body: "Knitwear wall refilled."},
	{age: 190 * minute, sender: "noor", scene: illustration.SceneWindow, location: "Airport"},
}}

// seedGallery fills the last two days with photos, in a topic of the workspace Stores that everyone has read.
func (s *seeder) seedGallery() {
	creator := s.members["maya"]
	workspaceID := requireValue(s.Chat.GetTopic(s.ctx, creator, s.topics["Window displays"])).WorkspaceID
	s.setAge(floorCheckTopic.messages[0].age + minute)
	topicID := requireValue(s.Chat.CreateTopic(s.ctx, creator, workspaceID, api.TopicInput{Title: floorCheckTopic.title})).ID
	s.topics[floorCheckTopic.title] = topicID
	lastSequence := s.sendMessages(floorCheckTopic)
	for memberKey := range strings.FieldsSeq(seedWorkspaces[0].memberKeys) {
		requireValue(s.Chat.MarkTopicRead(s.ctx, s.members[memberKey], topicID, lastSequence))
		requireNoError(s.Gallery.MarkSeen(s.ctx, s.members[memberKey], s.now.Add(-day)))
	}
}
