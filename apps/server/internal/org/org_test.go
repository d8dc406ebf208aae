package org_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

const day = 24 * time.Hour

func TestMain(m *testing.M) { apitest.Main(m) }

func createTestOrg(t *testing.T, options ...apitest.Option) *apitest.Org {
	return apitest.NewServer(t, options...).CreateOrg()
}

func getMemberPath(client *apitest.Client) string { return "/members/" + client.MemberID.String() }

// findMember returns a current or former member as the admin's directory lists them.
func findMember(t *testing.T, org *apitest.Org, memberID uuid.UUID) api.Member {
	for _, member := range apitest.Decode[api.MemberPage](org.Admin.Get("/members?includeInactive=true")).Items {
		if member.ID == memberID {
			return member
		}
	}
	require.FailNow(t, "the directory has no member "+memberID.String())
	return api.Member{}
}

func TestCreatorOfAnOrgIsItsAdmin(t *testing.T) {
	org := createTestOrg(t)

	require.Equal(t, api.RoleAdmin, org.Admin.GetMe().Member.Role)
}

func TestNewOrgKeepsTheCurrencyOfItsCreator(t *testing.T) {
	creator := apitest.NewServer(t).SignInNewUser()

	creator.Post("/orgs", api.OrgInput{Name: "Northshop", DisplayName: "Elin", Currency: new("SEK")})

	require.Equal(t, "SEK", creator.GetMe().Org.Currency)
}

func TestConcurrentOrgCreationsByOneUserCreateOneOrg(t *testing.T) {
	creator := apitest.NewServer(t).SignInNewUser()

	responses := apitest.SendConcurrently(4, func(int) apitest.Response {
		return creator.Post("/orgs", api.OrgInput{Name: "Northshop", DisplayName: "Elin"})
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}

func TestOrgChangesReachAnOpenSocket(t *testing.T) {
	org := createTestOrg(t)
	socket := org.Member.OpenSocket()

	org.Admin.Patch("/org", api.OrgChanges{Name: new(" North  shop "), Currency: new("JPY")})

	changed := apitest.WaitForFrame[api.Org](socket, "org.updated")
	require.Equal(t, "North shop", changed.Name)
	require.Equal(t, "JPY", changed.Currency)
}

func TestBlankOrgNameIsRefused(t *testing.T) {
	org := createTestOrg(t)

	org.Admin.Patch("/org", api.OrgChanges{Name: new("  ")}).RequireError(http.StatusBadRequest, "invalid_input")
}
