package seed

import (
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"awning/internal/api"
)

type person struct {
	name     string
	role     api.Role
	location string
	team     string
}

var northshopPeople = []person{
	{"Elin Nordby", api.RoleAdmin, "", ""},
	{"Maya Okafor", api.RoleManager, "", "East"},
	{"Sam Adler", api.RoleMember, "Downtown", "East"},
	{"Priya Raman", api.RoleMember, "Riverside", "East"},
	{"Jonas Lind", api.RoleMember, "Riverside", "East"},
	{"Tom Berg", api.RoleMember, "Grand Store counter", "Wholesale"},
	{"Ana Kovac", api.RoleMember, "Harbour pop-up", "West"},
	{"Lena Wu", api.RoleMember, "Airport", "West"},
	{"Omar Diallo", api.RoleMember, "Old Town", "East"},
	{"Ines Duarte", api.RoleManager, "", "West"},
	{"Felix Brandt", api.RoleMember, "Downtown", "East"},
	{"Noor Haddad", api.RoleMember, "Airport", "West"},
}

var northshopLocations = []api.LocationInput{
	{Name: "Downtown", Channel: api.ChannelRetail},
	{Name: "Riverside", Channel: api.ChannelRetail},
	{Name: "Airport", Channel: api.ChannelRetail},
	{Name: "Old Town", Channel: api.ChannelRetail},
	{Name: "Grand Store counter", Channel: api.ChannelWholesale},
	{Name: "Harbour pop-up", Channel: api.ChannelPopup},
	{Name: "Spring trade fair", Channel: api.ChannelEvent},
}

var fernleafPeople = []person{
	{name: "Clara Voss", role: api.RoleAdmin},
	{name: "Ravi Menon", role: api.RoleMember},
}

// Login is a seeded account.
type Login struct {
	Email       string `json:"email"`
	Description string `json:"description"`
}

// ListLogins returns one account for each role and situation.
func ListLogins() []Login {
	return []Login{
		{"elin@northshop.example", "Admin of Northshop"},
		{"maya@northshop.example", "Manager"},
		{"sam@northshop.example", "Member at Downtown"},
		{"priya@northshop.example", "Member at Riverside"},
		{"clara@fernleaf.example", "Admin, trial ended"},
		{"ravi@fernleaf.example", "Member, trial ended"},
	}
}

func getMemberKey(name string) string { return strings.ToLower(strings.Fields(name)[0]) }

func (s *seeder) seedOrgs() {
	s.setAge(45 * day)
	s.createOrg("Fernleaf", fernleafPeople)

	s.setAge(18 * day)
	s.createOrg("Northshop", northshopPeople)
	admin := s.members["elin"]
	for _, location := range northshopLocations {
		s.locations[location.Name] = requireValue(s.Orgs.CreateLocation(s.ctx, admin, location)).ID
	}
	for _, name := range []string{"East", "West", "Wholesale"} {
		s.teams[name] = requireValue(s.Orgs.CreateTeam(s.ctx, admin, api.TeamInput{Name: name})).ID
	}
	for _, person := range northshopPeople {
		var changes api.MemberChanges
		if person.location != "" {
			changes.LocationID = nullable.NewNullableWithValue(s.locations[person.location])
		}
		if person.team != "" {
			changes.TeamIDs = &[]uuid.UUID{s.teams[person.team]}
		}
		requireValue(s.Orgs.UpdateMember(s.ctx, admin, s.members[getMemberKey(person.name)].MemberID, changes))
	}
	s.seedInvites()
}

// seedInvites adds an expired invite and two open ones to those that the members used.
func (s *seeder) seedInvites() {
	admin := s.members["elin"]
	s.setAge(9 * day)
	requireValue(s.Orgs.CreateInvite(s.ctx, admin, api.InviteInput{Role: api.RoleMember, LocationID: new(s.locations["Airport"])}))
	s.setAge(2 * day)
	requireValue(s.Orgs.CreateInvite(s.ctx, admin, api.InviteInput{
		Role: api.RoleMember, MaxUses: new(20), LocationID: new(s.locations["Harbour pop-up"]), TeamIDs: &[]uuid.UUID{s.teams["West"]},
	}))
	s.setAge(day)
	requireValue(s.Orgs.CreateInvite(s.ctx, admin, api.InviteInput{Role: api.RoleManager, TeamIDs: &[]uuid.UUID{s.teams["Wholesale"]}}))
}

// createOrg makes the first of people the founder, and invites the others.
func (s *seeder) createOrg(name string, people []person) {
	authenticator := s.instance.Platform.Authenticator
	for index, person := range people {
		memberKey := getMemberKey(person.name)
		token := requireValue(s.Auth.CreateSession(s.instance.Platform.DB, memberKey+"@"+strings.ToLower(name)+".example"))
		user := requireValue(authenticator.Authenticate(s.ctx, token))
		if index == 0 {
			requireValue(s.Orgs.CreateOrg(s.ctx, user, api.OrgInput{Name: name, DisplayName: person.name, Currency: new("EUR")}))
		} else {
			invite := requireValue(s.Orgs.CreateInvite(s.ctx, s.members[getMemberKey(people[0].name)], api.InviteInput{Role: person.role}))
			requireValue(s.Orgs.AcceptInvite(s.ctx, user, api.InviteAcceptance{Code: invite.Code, DisplayName: person.name}))
		}
		s.members[memberKey] = requireValue(authenticator.Authenticate(s.ctx, token))
	}
}
