package database

import (
	"context"
	"database/sql"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// WithCustomPlan makes PostgreSQL plan the query of db for its parameter values. A prepared statement can switch to
// a generic plan after five runs, which is wrong when the values decide the best index.
func WithCustomPlan(db *gorm.DB) *gorm.DB {
	// A session with a context has its own statement, so db keeps its pool.
	session := db.WithContext(db.Statement.Context)
	session.Statement.ConnPool = unpreparedPool{db.Statement.ConnPool}
	return session
}

// unpreparedPool sends each query as an unnamed statement.
type unpreparedPool struct{ gorm.ConnPool }

func (p unpreparedPool) QueryContext(ctx context.Context, query string, args ...any) (*sql.Rows, error) {
	return p.ConnPool.QueryContext(ctx, query, append([]any{pgx.QueryExecModeCacheDescribe}, args...)...)
}
