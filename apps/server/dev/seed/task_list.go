package seed

import (
	"time"

	"awning/dev/illustration"
	"awning/internal/api"
)

// listCompletionSteps returns the steps of an assignee who finished a task age ago. proof may be empty.
func listCompletionSteps(age time.Duration, assignee, comment string, proof illustration.Scene) []seedTaskStep {
	return []seedTaskStep{
		{age: age + 50*minute, author: assignee, status: api.TaskStatusInProgress},
		{age: age + minute, author: assignee, body: comment, proof: proof},
		{age: age, author: assignee, status: api.TaskStatusDone},
	}
}

var seedTaskList = []seedTask{
	{age: 3 * day, creator: "maya", assignee: "sam", title: "Return damaged stock", dueIn: -23 * hour,
		description: "Three coats with torn linings are behind the till. Box them with the returns slip."},
	{age: 3 * hour, creator: "maya", assignee: "sam", title: "Restock", dueIn: 2 * hour,
		description: "Fill the knitwear wall from the delivery. Sizes run left to right.",
		sourceBody:  "Winter windows go live today. The red scarf sits on the centre mannequin.",
		steps: []seedTaskStep{
			{age: 97 * minute, author: "sam", status: api.TaskStatusInProgress},
			{age: 69 * minute, author: "sam", body: "Top three shelves are full.", proof: illustration.SceneShelves},
		}},
	{age: 20 * minute, creator: "jonas", assignee: "sam", title: "Swap sale signage", dueIn: 5 * hour,
		description: "Take down the 30% signs and put up the 50% ones, as in our window.", attachments: []illustration.Scene{illustration.SceneWindow}},
	{age: day, creator: "maya", assignee: "sam", title: "Count gift cards", dueIn: 5 * day},
	{age: 4 * day, creator: "elin", assignee: "sam", title: "Read the new returns policy"},
	{age: 26 * hour, creator: "maya", assignee: "sam", title: "Steam the winter coats",
		steps: listCompletionSteps(102*minute, "sam", "All twenty are back on the rail.", illustration.SceneRail)},
	{age: 6 * day, creator: "maya", assignee: "sam", title: "Unpack the knitwear delivery",
		steps: listCompletionSteps(5*day, "sam", "Everything on the slip arrived.", illustration.SceneShelves)},
	{age: 9 * day, creator: "ines", assignee: "sam", title: "Test the card reader",
		steps: listCompletionSteps(8*day, "sam", "It works again after the update.", "")},
	{age: 16 * day, creator: "maya", assignee: "sam", title: "Put up the sale window",
		steps: listCompletionSteps(15*day, "sam", "Sale window is up.", illustration.SceneWindow)},
	{age: 5 * day, creator: "maya", assignee: "sam", title: "Move the sale rail outside",
		steps: []seedTaskStep{
			{age: 4*day + minute, author: "maya", body: "Rain all week, so leave it inside."},
			{age: 4 * day, author: "maya", status: api.TaskStatusCancelled},
		}},
	{age: 90 * minute, creator: "maya", assignee: "priya", title: "Fix window lights", dueIn: 3 * hour,
		description: "Ours is in. Lights get fixed at noon.", sourceBody: "Ours is in. Lights get fixed at noon.",
		steps: []seedTaskStep{{age: 80 * minute, author: "priya", status: api.TaskStatusInProgress}}},
	{age: 22 * hour, creator: "maya", assignee: "omar", title: "Dress the winter window", dueIn: hour,
		steps: listCompletionSteps(15*minute, "omar", "Finished, with the scarf in the middle.", illustration.SceneWindow)},
	{age: 2 * day, creator: "sam", assignee: "felix", title: "Order more hangers", dueIn: 2 * day, description: "Two boxes of the wooden ones."},
	{age: 2 * day, creator: "elin", assignee: "maya", title: "Send the February rota", dueIn: 4 * hour},
	{age: 7 * day, creator: "ines", assignee: "elin", title: "Sign the trade fair contract", dueIn: day},
	{age: 19 * day, creator: "clara", assignee: "ravi", title: "Price the new planters", description: "Small ones at 12, large ones at 29."},
}
