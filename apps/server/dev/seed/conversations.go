package seed

import (
	"time"

	"awning/dev/illustration"
)

const (
	hour   = time.Hour
	minute = time.Minute
)

var seedWorkspaces = []seedWorkspace{
	{"Stores", "maya elin sam priya jonas lena omar ines felix noor", []seedTopic{
		{"Window displays", []seedMessage{
			{age: 16 * day, sender: "maya", body: "Post a photo here whenever your window changes, and tag your location."},
			{age: 15 * day, sender: "sam", scene: illustration.SceneWindow, location: "Downtown", body: "Sale window is up."},
			{age: 14 * day, sender: "lena", scene: illustration.SceneWindow, location: "Airport"},
			{age: 9 * day, sender: "omar", scene: illustration.SceneWindow, location: "Old Town", body: "We moved the coats to the front."},
			{age: 9*day - 20*minute, sender: "maya", body: "Much better, thank you Omar.", isReply: true},
			{age: 26 * hour, sender: "priya", scene: illustration.SceneWindow, location: "Riverside", body: "Last day of the old window."},
			{age: 25 * hour, sender: "noor", scene: illustration.SceneRail, location: "Airport"},
			{age: 4 * hour, sender: "maya", body: "Winter windows go live today. The red scarf sits on the centre mannequin."},
			{age: 95 * minute, sender: "priya", body: "Ours is in. Lights get fixed at noon.", isReply: true},
			{age: 93 * minute, sender: "priya", body: "The electrician needs the side door open."},
			{age: 80 * minute, sender: "jonas", body: "Wrong topic, sorry.", isDeleted: true},
			{age: 40 * minute, sender: "sam", scene: illustration.SceneWindow, location: "Downtown"},
			{age: 12 * minute, sender: "jonas", body: "That looks great. Did you use the tall plinth?"},
		}},
		{"Deliveries", []seedMessage{
			{age: 12 * day, sender: "ines", body: "Deliveries move to Tuesday and Friday from next week."},
			{age: 12*day - minute, sender: "ines", body: "Book your slot at https://deliveries.northshop.example/slots."},
			{age: 3 * day, sender: "felix", scene: illustration.SceneShelves, location: "Downtown", body: "Knitwear is unpacked."},
			{age: 27 * hour, sender: "jonas", scene: illustration.SceneShelves, location: "Riverside"},
			{age: 24 * hour, sender: "lena", scene: illustration.SceneShelves, location: "Airport", body: "Two boxes short on SC-4471-RD."},
			{age: 2 * hour, sender: "ines", body: "The missing boxes are on Friday's van.", isReply: true},
		}},
		{"Shift swaps", []seedMessage{
			{age: 2 * day, sender: "felix", body: "Can anyone take my Saturday morning at Downtown?"},
			{age: 2*day - 35*minute, sender: "sam", body: "I can, if you take my Wednesday."},
			{age: 2*day - 40*minute, sender: "felix", body: "Deal."},
		}},
		{"Stocktake", []seedMessage{
			{age: 13 * day, sender: "maya", body: "All counts are in. Thank you, everyone."},
		}},
	}},
	{"Wholesale partners", "maya elin tom sam", []seedTopic{
		{"Grand Store", []seedMessage{
			{age: 11 * day, sender: "tom", scene: illustration.SceneShelves, location: "Grand Store counter"},
			{age: 30 * hour, sender: "tom", scene: illustration.SceneRail, location: "Grand Store counter", body: "They gave us the rail by the escalator."},
			{age: 150 * minute, sender: "tom", body: "Their buyer wants the spring order form by Friday."},
		}},
	}},
	{"Pop-ups and events", "ines elin maya ana sam", []seedTopic{
		{"Harbour market", []seedMessage{
			{age: 8 * day, sender: "ana", scene: illustration.SceneStall, location: "Harbour pop-up", body: "Opening day!"},
			{age: 28 * hour, sender: "ana", scene: illustration.SceneStall, location: "Harbour pop-up"},
			{age: 23 * hour, sender: "maya", body: "Stand is packed for Friday."},
		}},
	}},
	{"Visual merchandising", "maya elin jonas priya sam", []seedTopic{
		{"Spring ideas", []seedMessage{
			{age: 5 * day, sender: "maya", body: "Collecting ideas for the spring rails. Light colours first."},
			{age: 3*day + 2*hour, sender: "jonas", scene: illustration.SceneRail, location: "Riverside"},
		}},
	}},
	{"Head office", "elin maya ines", []seedTopic{
		{"Rota", []seedMessage{{age: 6 * day, sender: "maya", body: "Rota for next month is up."}}},
	}},
	{"Shop floor", "clara ravi", []seedTopic{
		{"Daily handover", []seedMessage{
			{age: 20 * day, sender: "clara", body: "The new planters arrive tomorrow at eight."},
			{age: 20*day - 10*minute, sender: "ravi", body: "I'll clear the front table tonight."},
			{age: 16 * day, sender: "ravi", body: "Front table is done and the till is closed."},
		}},
	}},
}
