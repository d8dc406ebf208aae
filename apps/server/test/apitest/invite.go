package apitest

import "awning/internal/api"

// CreateInvite creates an invite as the admin.
func (o *Org) CreateInvite(input api.InviteInput) api.Invite {
	o.Server.t.Helper()
	return Decode[api.Invite](o.Admin.Post("/invites", input))
}

// AcceptInvite enters code under the name "Nia Newcomer".
func (c *Client) AcceptInvite(code string) Response {
	return c.Post("/invites/accept", api.InviteAcceptance{Code: code, DisplayName: "Nia Newcomer"})
}
