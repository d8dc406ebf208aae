package search_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/database"
	"awning/test/apitest"
)

func TestCustomPlanLeavesNoPreparedStatement(t *testing.T) {
	tx := apitest.NewServer(t).Platform.DB.Begin()
	defer tx.Rollback()
	const countSQL = "SELECT count(*) FROM pg_prepared_statements WHERE statement LIKE ? AND statement LIKE '%own marker%'"
	var customCount, preparedCount int

	require.NoError(t, database.WithCustomPlan(tx).Raw(countSQL, "%").Scan(&customCount).Error)
	require.NoError(t, tx.Raw(countSQL, "%").Scan(&preparedCount).Error)

	require.Equal(t, []int{0, 1}, []int{customCount, preparedCount})
}
