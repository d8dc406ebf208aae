package org

import (
	"context"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/pagination"
)

// Handler serves the organization routes.
type Handler struct {
	Service *Service
}

func (h Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	me, err := h.Service.GetMe(ctx, access.GetPrincipal(ctx))
	return api.GetMe200JSONResponse(me), err
}

func (h Handler) CreateOrg(ctx context.Context, request api.CreateOrgRequestObject) (api.CreateOrgResponseObject, error) {
	org, err := h.Service.CreateOrg(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateOrg201JSONResponse(org), err
}

func (h Handler) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	invite, err := h.Service.CreateInvite(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateInvite201JSONResponse(invite), err
}

func (h Handler) AcceptInvite(ctx context.Context, request api.AcceptInviteRequestObject) (api.AcceptInviteResponseObject, error) {
	member, err := h.Service.AcceptInvite(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.AcceptInvite201JSONResponse(member), err
}

func (h Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	page, err := h.Service.ListMembers(ctx, access.GetPrincipal(ctx), request.Params.IncludeInactive != nil && *request.Params.IncludeInactive,
		pagination.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListMembers200JSONResponse(page), err
}

func (h Handler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	member, err := h.Service.UpdateMember(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.UpdateMember200JSONResponse(member), err
}

func (h Handler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.Service.RemoveMember(ctx, access.GetPrincipal(ctx), request.ID)
}

func (h Handler) ListTeams(ctx context.Context, request api.ListTeamsRequestObject) (api.ListTeamsResponseObject, error) {
	page, err := h.Service.ListTeams(ctx, access.GetPrincipal(ctx), pagination.Params(request.Params))
	return api.ListTeams200JSONResponse(page), err
}

func (h Handler) CreateTeam(ctx context.Context, request api.CreateTeamRequestObject) (api.CreateTeamResponseObject, error) {
	team, err := h.Service.CreateTeam(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateTeam201JSONResponse(team), err
}

func (h Handler) ListLocations(ctx context.Context, request api.ListLocationsRequestObject) (api.ListLocationsResponseObject, error) {
	page, err := h.Service.ListLocations(ctx, access.GetPrincipal(ctx), pagination.Params(request.Params))
	return api.ListLocations200JSONResponse(page), err
}

func (h Handler) CreateLocation(ctx context.Context, request api.CreateLocationRequestObject) (api.CreateLocationResponseObject, error) {
	location, err := h.Service.CreateLocation(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateLocation201JSONResponse(location), err
}
