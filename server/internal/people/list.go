package people

import (
	"context"
	"fmt"

	"shiftmark/server/api"
	"shiftmark/server/internal/auth"
	"shiftmark/server/internal/model"
	"shiftmark/server/internal/paging"
	"shiftmark/server/internal/search"
)

// conditionsByFilter holds literals, not parameters, so that a cached plan can use the matching partial index.
var conditionsByFilter = map[api.PeopleFilter]string{
	api.PeopleFilterCurrent:           "status IN ('active', 'disabled')",
	api.PeopleFilterAdmins:            "role = 'admin'",
	api.PeopleFilterInactive:          "status IN ('disabled', 'rejected', 'deleted') AND purged_at IS NULL",
	api.PeopleFilterDeletionRequested: "deletion_requested_at IS NOT NULL",
}

type nameKey struct {
	SortName string
	ID       string
}

// List returns one page of the organisation's people, by name.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListPeopleParams) (api.PersonPage, error) {
	after, err := paging.DecodeCursor[nameKey](params.Cursor)
	if err != nil {
		return api.PersonPage{}, err
	}
	filter := api.PeopleFilterCurrent
	if params.Filter != nil {
		filter = *params.Filter
	}
	query := s.db.WithContext(ctx).Where("org_id = ?", principal.OrgID).Where(conditionsByFilter[filter])
	if params.Search != nil {
		query = query.Scopes(search.MatchPerson("users", *params.Search))
	}
	if after != nil {
		query = query.Where("(sort_name, id) > (?, ?)", after.SortName, after.ID)
	}

	limit := paging.GetLimit(params.Limit)
	var users []model.User
	if err := query.Order("sort_name, id").Limit(limit + 1).Find(&users).Error; err != nil {
		return api.PersonPage{}, fmt.Errorf("list people: %w", err)
	}
	users, nextCursor := paging.Cut(users, limit, func(user model.User) nameKey { return nameKey{user.SortName, user.ID} })
	return api.PersonPage{Items: paging.MapRows(users, convertPerson), NextCursor: nextCursor}, nil
}
