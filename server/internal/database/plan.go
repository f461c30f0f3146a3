package database

import (
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// PlanForArguments is a GORM scope that makes PostgreSQL plan the query for its arguments each time. Without it, a
// connection settles on one plan for all arguments, which is slow where they decide how many rows match.
func PlanForArguments(query *gorm.DB) *gorm.DB {
	query = query.Clauses() // A handle that other queries share is copied here, before it is modified.
	// pgx reads the mode from the first argument, and GORM's dialect leaves that one out when it numbers the others.
	if len(query.Statement.Vars) == 0 {
		query.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	}
	return query
}
