package search

import (
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/database"
	"awning/internal/task"
)

// findTasks searches the titles of the tasks that the caller created or is assigned. Each role has its own index range,
// so a word without a trigram reads the caller's tasks instead of the organization's.
func findTasks(db *gorm.DB, principal access.Principal, query pageQuery) (results []result, err error) {
	selectPage := func(memberColumn string) *gorm.DB {
		tasks := task.RestrictToReadable(db.Table("tasks"), principal).Where(memberColumn+" = ?", principal.MemberID).
			Select("id, 'task' AS type, 'task' AS source, id AS source_id, creator_id AS author_id, created_at, title, description AS body")
		return query.restrictToPage(tasks.Where(query.buildMatchCondition()))
	}
	err = database.WithCustomPlan(db).Raw("(?) UNION (?)", selectPage("creator_id"), selectPage("assignee_id")).Scan(&results).Error
	return results, err
}
