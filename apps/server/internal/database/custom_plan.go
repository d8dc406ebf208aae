package database

import (
	"context"
	"database/sql"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// WithCustomPlan makes PostgreSQL plan the query of db for its parameter values. A prepared statement can switch to
// a generic plan after five runs, which is wrong when the values decide the best index.
func WithCustomPlan(db *gorm.DB) *gorm.DB {
	// A session with a context has its own statement, so db keeps its pool.
	session := db.WithContext(db.Statement.Context)
	session.Statement.ConnPool = unpreparedPool{db.Statement.ConnPool}
	return session
}

// HideFromPlanner wraps a parameter of sqlType in a subquery, so that PostgreSQL keeps the statement's generic plan.
// Otherwise a value that looks selective makes it plan again on every call, which can take longer than the query.
func HideFromPlanner(value any, sqlType string) clause.Expression {
	return gorm.Expr("(SELECT ?::"+sqlType+")::"+sqlType, value)
}

// unpreparedPool sends each query as an unnamed statement.
type unpreparedPool struct{ gorm.ConnPool }

func (p unpreparedPool) QueryContext(ctx context.Context, query string, args ...any) (*sql.Rows, error) {
	return p.ConnPool.QueryContext(ctx, query, append([]any{pgx.QueryExecModeCacheDescribe}, args...)...)
}
