package server_test

import (
	"awning/internal/api"
	"awning/test/apitest"
)

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"signOut":        useFixedRequest("POST", "/auth/sign-out", nil),
		"getMe":          useFixedRequest("GET", "/me", nil),
		"listEvents":     useFixedRequest("GET", "/events?after=0", nil),
		"createOrg":      useFixedRequest("POST", "/orgs", apitest.Object{"name": "Second org", "displayName": "Founder"}),
		"createInvite":   useFixedRequest("POST", "/invites", apitest.Object{"role": "member"}),
		"listMembers":    useFixedRequest("GET", "/members", nil),
		"createTeam":     useFixedRequest("POST", "/teams", apitest.Object{"name": "East"}),
		"createLocation": useFixedRequest("POST", "/locations", apitest.Object{"name": "Downtown", "channel": "retail"}),
		"deleteAccount":  useFixedRequest("DELETE", "/me", nil),
		"updateProfile":  useFixedRequest("PATCH", "/me/membership", apitest.Object{"displayName": "Mia Moreau"}),
		"leaveOrg":       useFixedRequest("DELETE", "/me/membership", nil),
		"updateOrg":      useFixedRequest("PATCH", "/org", apitest.Object{"name": "Northshop"}),
		"closeOrg": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			org.RemoveMember(org.Manager)
			org.RemoveMember(org.Member)
			return newRequest("DELETE", "/org", nil)
		},
		"listInvites": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			org.CreateInvite(api.InviteInput{Role: api.RoleMember})
			return newRequest("GET", "/invites", nil)
		},
		"revokeInvite": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("DELETE", "/invites/"+org.CreateInvite(api.InviteInput{Role: api.RoleMember}).ID.String(), nil)
		},
		"previewInvite": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("POST", "/invites/preview", api.InviteCode{Code: org.CreateInvite(api.InviteInput{Role: api.RoleMember}).Code})
		},
		"acceptInvite": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			invite := org.CreateInvite(api.InviteInput{Role: api.RoleMember})
			return newRequest("POST", "/invites/accept", api.InviteAcceptance{Code: invite.Code, DisplayName: "New Member"})
		},
		"updateTeam": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("PATCH", "/teams/"+org.CreateTeam("East").ID.String(), apitest.Object{"name": "North"})
		},
		"deleteTeam": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("DELETE", "/teams/"+org.CreateTeam("East").ID.String(), nil)
		},
		"updateLocation": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("PATCH", "/locations/"+org.CreateLocation("Downtown").ID.String(), apitest.Object{"channel": "popup"})
		},
		"deleteLocation": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("DELETE", "/locations/"+org.CreateLocation("Downtown").ID.String(), nil)
		},
		"updateMember": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("PATCH", "/members/"+org.Member.MemberID.String(), apitest.Object{"role": "manager"})
		},
		"removeMember": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			return newRequest("DELETE", "/members/"+org.Member.MemberID.String(), nil)
		},
		"listTeams": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			org.CreateTeam("East")
			return newRequest("GET", "/teams", nil)
		},
		"listLocations": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			org.CreateLocation("Downtown")
			return newRequest("GET", "/locations", nil)
		},
	})
}
