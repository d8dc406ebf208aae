package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
)

// Org is an organization on trial with one member of each role.
type Org struct {
	api.Org
	Admin   *Client
	Manager *Client
	Member  *Client
	Server  *Server
}

// SignIn returns a client with a new login session for email.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	token, err := s.Services.Auth.CreateSession(s.Platform.DB, email)
	require.NoError(s.t, err)
	return &Client{Token: token, Email: email, server: s}
}

// SignInNewUser returns a client for a user without a membership.
func (s *Server) SignInNewUser() *Client { return s.SignIn(uuid.NewString() + "@test.example") }

// CreateOrg creates an organization whose members are named "Ada Admin", "Max Manager" and "Mia Member".
func (s *Server) CreateOrg() *Org {
	s.t.Helper()
	admin := s.SignInNewUser()
	org := &Org{Org: Decode[api.Org](admin.Post("/orgs", Object{"name": "Test org", "displayName": "Ada Admin"})), Admin: admin, Server: s}
	admin.MemberID = admin.GetMe().Member.ID
	org.Manager = org.AddMember(api.RoleManager, "Max Manager")
	org.Member = org.AddMember(api.RoleMember, "Mia Member")
	return org
}

// AddMember invites a new user and accepts the invite.
func (o *Org) AddMember(role api.Role, displayName string) *Client {
	o.Server.t.Helper()
	invite := Decode[api.Invite](o.Admin.Post("/invites", Object{"role": role}))
	client := o.Server.SignInNewUser()
	client.MemberID = Decode[api.Member](client.Post("/invites/accept", Object{"code": invite.Code, "displayName": displayName})).ID
	return client
}

// RemoveMember ends the membership of client.
func (o *Org) RemoveMember(client *Client) {
	o.Admin.Delete("/members/" + client.MemberID.String()).RequireStatus(http.StatusNoContent)
}

// CreateLocation creates a retail location.
func (o *Org) CreateLocation(name string) api.Location {
	return Decode[api.Location](o.Admin.Post("/locations", Object{"name": name, "channel": api.ChannelRetail}))
}

// CreateTeam creates a team and adds members to it.
func (o *Org) CreateTeam(name string, members ...*Client) api.Team {
	team := Decode[api.Team](o.Admin.Post("/teams", Object{"name": name}))
	for _, member := range members {
		teamIDs := append(member.GetMe().Member.TeamIDs, team.ID)
		o.Admin.Patch("/members/"+member.MemberID.String(), Object{"teamIds": teamIDs}).RequireStatus(http.StatusOK)
	}
	return team
}

// ExpireTrial moves the clock to the end of the trial.
func (o *Org) ExpireTrial() { o.Server.Clock.Set(o.TrialEndsAt) }

// GetMe reads GET /me.
func (c *Client) GetMe() api.Me { return Decode[api.Me](c.Get("/me")) }
