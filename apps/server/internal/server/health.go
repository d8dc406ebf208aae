package server

import (
	"context"
	"errors"
	"net/http"

	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/apperror"
)

type healthHandler struct {
	db *gorm.DB
}

func (h healthHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(apperror.New(http.StatusServiceUnavailable, "database_unavailable", "the database does not answer"), err)
	}
	return api.GetHealth200Response{}, nil
}
