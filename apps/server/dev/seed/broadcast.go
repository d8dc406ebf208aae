package seed

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"awning/dev/illustration"
	"awning/internal/api"
)

type seedBroadcast struct {
	age         time.Duration
	sender      string
	title       string
	body        string
	team        string
	isDirective bool
	isRetracted bool
	scenes      []illustration.Scene
	// readBy and acknowledgedBy are member keys, separated by spaces.
	readBy         string
	acknowledgedBy string
}

var seedBroadcasts = []seedBroadcast{
	{
		age: 30 * day, sender: "clara", title: "Water the window plants before closing", isDirective: true,
		body: "The heating stays on over the weekend, so give the ferns a full can each.",
	},
	{
		age: 16 * day, sender: "elin", title: "Welcome to Awning",
		body:   "From today, everything from head office arrives here. Directives ask you to acknowledge them, so we know that every store has seen them.",
		readBy: "maya sam priya jonas tom ana lena omar ines felix noor",
	},
	{
		age: 9 * day, sender: "ines", title: "New till procedure for gift cards", team: "West", isDirective: true,
		body:           "Scan the card before you take payment, and hand over the activation slip with the receipt.",
		acknowledgedBy: "ana lena noor",
	},
	{age: 6 * day, sender: "maya", title: "Sale starts on Monday", team: "East", isRetracted: true, readBy: "priya"},
	{
		age: 4 * day, sender: "elin", title: "Pull candle CN-2041 from sale", isDirective: true,
		body:           "Remove all stock from the floor and box it for return.",
		acknowledgedBy: "maya sam priya jonas ana omar ines felix", readBy: "tom",
	},
	{
		age: 26 * time.Hour, sender: "elin", title: "Best December on record",
		body:   "Thank you all. Harbour pop-up beat its target by a third.",
		readBy: "maya priya ana lena ines noor",
	},
	{
		age: 5 * time.Hour, sender: "ines", title: "Check the fire exits this week", isDirective: true,
		body:           "Walk both routes, clear any boxes, and test that each door opens from inside.",
		acknowledgedBy: "elin sam ana lena", readBy: "noor",
	},
	{
		age: 2 * time.Hour, sender: "maya", title: "Winter window goes live today", team: "East", isDirective: true,
		body:           "Follow the planogram and have the window finished before opening.",
		scenes:         []illustration.Scene{illustration.SceneWindow, illustration.SceneRail},
		acknowledgedBy: "priya felix", readBy: "jonas",
	},
}

func (s *seeder) seedBroadcasts() {
	const responseInterval = 7 * time.Minute
	for _, broadcast := range seedBroadcasts {
		s.setAge(broadcast.age)
		broadcastID := s.sendBroadcast(broadcast)
		for _, memberKey := range strings.Fields(broadcast.readBy) {
			s.clock.Advance(responseInterval)
			requireValue(s.Broadcasts.MarkBroadcastRead(s.ctx, s.members[memberKey], broadcastID))
		}
		for _, memberKey := range strings.Fields(broadcast.acknowledgedBy) {
			s.clock.Advance(responseInterval)
			requireValue(s.Broadcasts.AcknowledgeBroadcast(s.ctx, s.members[memberKey], broadcastID, uuid.New()))
		}
		if broadcast.isRetracted {
			requireValue(s.Broadcasts.RetractBroadcast(s.ctx, s.members[broadcast.sender], broadcastID))
		}
	}
}

func (s *seeder) sendBroadcast(broadcast seedBroadcast) uuid.UUID {
	input := api.BroadcastInput{
		ClientID: uuid.New(), Title: broadcast.title, Body: broadcast.body, Audience: api.BroadcastAudienceAll, IsDirective: broadcast.isDirective,
	}
	if broadcast.team != "" {
		input.Audience, input.TeamIDs = api.BroadcastAudienceTeams, []uuid.UUID{s.teams[broadcast.team]}
	}
	for index, scene := range broadcast.scenes {
		input.AttachmentIDs = append(input.AttachmentIDs, s.uploadIllustration(broadcast.sender, scene, 2*index))
	}
	return requireValue(s.Broadcasts.SendBroadcast(s.ctx, s.members[broadcast.sender], input)).ID
}
