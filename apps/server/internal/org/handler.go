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

func (h Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	member, err := h.Service.UpdateProfile(ctx, access.GetPrincipal(ctx), request.Body.DisplayName)
	return api.UpdateProfile200JSONResponse(member), err
}

func (h Handler) LeaveOrg(ctx context.Context, _ api.LeaveOrgRequestObject) (api.LeaveOrgResponseObject, error) {
	return api.LeaveOrg204Response{}, h.Service.LeaveOrg(ctx, access.GetPrincipal(ctx))
}

func (h Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Service.DeleteAccount(ctx, access.GetPrincipal(ctx))
}

func (h Handler) CreateOrg(ctx context.Context, request api.CreateOrgRequestObject) (api.CreateOrgResponseObject, error) {
	org, err := h.Service.CreateOrg(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateOrg201JSONResponse(org), err
}

func (h Handler) UpdateOrg(ctx context.Context, request api.UpdateOrgRequestObject) (api.UpdateOrgResponseObject, error) {
	org, err := h.Service.UpdateOrg(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.UpdateOrg200JSONResponse(org), err
}

func (h Handler) CloseOrg(ctx context.Context, _ api.CloseOrgRequestObject) (api.CloseOrgResponseObject, error) {
	return api.CloseOrg204Response{}, h.Service.CloseOrg(ctx, access.GetPrincipal(ctx))
}

func (h Handler) ListInvites(ctx context.Context, request api.ListInvitesRequestObject) (api.ListInvitesResponseObject, error) {
	page, err := h.Service.ListInvites(ctx, access.GetPrincipal(ctx), pagination.Params(request.Params))
	return api.ListInvites200JSONResponse(page), err
}

func (h Handler) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	invite, err := h.Service.CreateInvite(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateInvite201JSONResponse(invite), err
}

func (h Handler) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	return api.RevokeInvite204Response{}, h.Service.RevokeInvite(ctx, access.GetPrincipal(ctx), request.ID)
}

func (h Handler) PreviewInvite(ctx context.Context, request api.PreviewInviteRequestObject) (api.PreviewInviteResponseObject, error) {
	preview, err := h.Service.PreviewInvite(ctx, access.GetPrincipal(ctx), request.Body.Code)
	return api.PreviewInvite200JSONResponse(preview), err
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

func (h Handler) UpdateTeam(ctx context.Context, request api.UpdateTeamRequestObject) (api.UpdateTeamResponseObject, error) {
	team, err := h.Service.UpdateTeam(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.UpdateTeam200JSONResponse(team), err
}

func (h Handler) DeleteTeam(ctx context.Context, request api.DeleteTeamRequestObject) (api.DeleteTeamResponseObject, error) {
	team, err := h.Service.DeleteTeam(ctx, access.GetPrincipal(ctx), request.ID)
	return api.DeleteTeam200JSONResponse(team), err
}

func (h Handler) ListLocations(ctx context.Context, request api.ListLocationsRequestObject) (api.ListLocationsResponseObject, error) {
	page, err := h.Service.ListLocations(ctx, access.GetPrincipal(ctx), pagination.Params(request.Params))
	return api.ListLocations200JSONResponse(page), err
}

func (h Handler) CreateLocation(ctx context.Context, request api.CreateLocationRequestObject) (api.CreateLocationResponseObject, error) {
	location, err := h.Service.CreateLocation(ctx, access.GetPrincipal(ctx), *request.Body)
	return api.CreateLocation201JSONResponse(location), err
}

func (h Handler) UpdateLocation(ctx context.Context, request api.UpdateLocationRequestObject) (api.UpdateLocationResponseObject, error) {
	location, err := h.Service.UpdateLocation(ctx, access.GetPrincipal(ctx), request.ID, *request.Body)
	return api.UpdateLocation200JSONResponse(location), err
}

func (h Handler) DeleteLocation(ctx context.Context, request api.DeleteLocationRequestObject) (api.DeleteLocationResponseObject, error) {
	location, err := h.Service.DeleteLocation(ctx, access.GetPrincipal(ctx), request.ID)
	return api.DeleteLocation200JSONResponse(location), err
}
