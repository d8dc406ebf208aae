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
		"acceptInvite": func(org *apitest.Org, _ *apitest.Client) apitest.Request {
			invite := apitest.Decode[api.Invite](org.Admin.Post("/invites", apitest.Object{"role": "member"}))
			return newRequest("POST", "/invites/accept", apitest.Object{"code": invite.Code, "displayName": "New Member"})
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
