package seed

import (
	"time"

	"github.com/google/uuid"

	"awning/dev/illustration"
	"awning/internal/api"
	"awning/internal/chat"
)

// unseenTaskAge is the age below which the latest change of a seeded task stays unseen.
const unseenTaskAge = 45 * time.Minute

type seedTask struct {
	age                time.Duration
	creator, assignee  string
	title, description string
	// dueIn is relative to now. Zero means no due time, and a multiple of a day means the end of that day.
	dueIn       time.Duration
	sourceBody  string
	attachments []illustration.Scene
	steps       []seedTaskStep
}

// seedTaskStep is a status change when it has a status, and otherwise a comment.
type seedTaskStep struct {
	age    time.Duration
	author string
	status api.TaskStatus
	body   string
	proof  illustration.Scene
}

func (s *seeder) seedTasks() {
	for index, task := range seedTaskList {
		s.setAge(task.age)
		taskID := requireValue(s.Tasks.CreateTask(s.ctx, s.members[task.creator], s.buildTaskInput(task))).ID
		latestAge := task.age
		for _, step := range task.steps {
			s.applyTaskStep(taskID, step, index)
			latestAge = step.age
		}
		if latestAge >= unseenTaskAge {
			s.markTaskSeen(taskID, task.creator)
			s.markTaskSeen(taskID, task.assignee)
		}
	}
}

func (s *seeder) buildTaskInput(task seedTask) api.TaskInput {
	attachmentIDs := []uuid.UUID{}
	for variant, scene := range task.attachments {
		attachmentIDs = append(attachmentIDs, s.uploadIllustration(task.creator, scene, variant))
	}
	input := api.TaskInput{ClientID: uuid.New(), Title: task.title, Description: &task.description, AssigneeID: s.members[task.assignee].MemberID, AttachmentIDs: &attachmentIDs}
	if task.dueIn != 0 {
		input.DueAt = new(s.getDueTime(task.dueIn))
	}
	if task.sourceBody != "" {
		var message chat.Message
		requireNoError(s.instance.Platform.DB.Take(&message, "body = ?", task.sourceBody).Error)
		input.SourceMessageID = &message.ID
	}
	return input
}

func (s *seeder) getDueTime(dueIn time.Duration) time.Time {
	dueAt := s.now.Add(dueIn).Local()
	if dueIn%day != 0 {
		return dueAt.Truncate(time.Hour)
	}
	return time.Date(dueAt.Year(), dueAt.Month(), dueAt.Day()+1, 0, 0, 0, 0, time.Local).Add(-time.Millisecond)
}

func (s *seeder) applyTaskStep(taskID uuid.UUID, step seedTaskStep, variant int) {
	s.setAge(step.age)
	if step.status != "" {
		requireValue(s.Tasks.ChangeStatus(s.ctx, s.members[step.author], taskID, api.TaskStatusInput{ClientID: uuid.New(), Status: step.status}))
		return
	}
	comment := api.TaskCommentInput{ClientID: uuid.New(), Body: &step.body}
	if step.proof != "" {
		comment.AttachmentID = new(s.uploadIllustration(step.author, step.proof, variant))
	}
	requireValue(s.Tasks.AddComment(s.ctx, s.members[step.author], taskID, comment))
}

func (s *seeder) markTaskSeen(taskID uuid.UUID, memberKey string) {
	version := requireValue(s.Tasks.GetTask(s.ctx, s.members[memberKey], taskID)).Version
	requireValue(s.Tasks.MarkSeen(s.ctx, s.members[memberKey], []api.TaskSeenMarker{{TaskID: taskID, Version: version}}))
}
