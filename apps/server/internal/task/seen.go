package task

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/platform"
)

// MarkSeen clears the caller's unseen state of each task that has no unseen change above the marker's version,
// and returns those tasks.
func (s *Service) MarkSeen(ctx context.Context, principal access.Principal, markers []api.TaskSeenMarker) (api.TaskPage, error) {
	seenVersions := make(map[uuid.UUID]int64, len(markers))
	for _, marker := range markers {
		seenVersions[marker.TaskID] = marker.Version
	}
	var changedTasks []Task
	err := s.Events.Transact(ctx, principal.OrgID, func(tx *event.Tx) error {
		// Lock in ID order, so that two requests for the same tasks cannot deadlock.
		var tasks []Task
		taskIDs := database.UUIDArray(slices.Collect(maps.Keys(seenVersions)))
		if err := RestrictToReadable(lockRows(tx.DB), principal).Order("id").Find(&tasks, "id = ANY(?)", taskIDs).Error; err != nil {
			return err
		}
		for _, task := range tasks {
			unseenVersion := &task.AssigneeUnseenVersion
			if task.CreatorID == principal.MemberID {
				unseenVersion = &task.CreatorUnseenVersion
			}
			if *unseenVersion == 0 || *unseenVersion > seenVersions[task.ID] {
				continue
			}
			*unseenVersion = 0
			task.Version++
			if err := tx.Select("creator_unseen_version", "assignee_unseen_version", "version").Updates(&task).Error; err != nil {
				return err
			}
			tx.Emit(eventTaskUpdated, task.ID, getTaskAudience(task.ID))
			changedTasks = append(changedTasks, task)
		}
		return nil
	})
	if err != nil {
		return api.TaskPage{}, err
	}
	items, err := presentTasks(s.DB.WithContext(ctx), changedTasks)
	return api.TaskPage{Items: items}, err
}

// countUnseen counts no task twice: when its creator is its assignee, AssigneeUnseenVersion is zero.
func (s *Service) countUnseen(ctx context.Context, principal access.Principal) (int, error) {
	db := s.DB.WithContext(ctx)
	selectUnseen := func(role api.TaskRole) *gorm.DB {
		return restrictToUnseen(db.Model(&Task{}), principal, role).Select("id")
	}
	var unseenCount int
	err := db.Raw("SELECT count(*) FROM ((?) UNION ALL (?) LIMIT ?) capped",
		selectUnseen(api.TaskRoleAssignee), selectUnseen(api.TaskRoleCreator), platform.MaxBadgeCount).Scan(&unseenCount).Error
	return unseenCount, err
}

// listUnseenBy returns the participants who have not seen a change at or above version.
func (task Task) listUnseenBy(version int64) []uuid.UUID {
	memberIDs := []uuid.UUID{}
	if task.CreatorUnseenVersion >= version {
		memberIDs = append(memberIDs, task.CreatorID)
	}
	if task.AssigneeUnseenVersion >= version {
		memberIDs = append(memberIDs, task.AssigneeID)
	}
	return memberIDs
}
