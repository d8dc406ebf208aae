package search

import (
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/task"
)

// findTasks searches the titles of the tasks that the caller created or is assigned.
func findTasks(db *gorm.DB, principal access.Principal, query pageQuery) ([]result, error) {
	return query.findPage(task.RestrictToReadable(db.Table("tasks"), principal).
		Select("id, 'task' AS type, 'task' AS source, id AS source_id, creator_id AS author_id, created_at, title, description AS body"))
}
