package main

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/org"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

// runOrgCommandLine returns the output of `awning org <commandLine>`.
func runOrgCommandLine(t *testing.T, server *apitest.Server, commandLine string) (string, error) {
	var output strings.Builder
	err := runOrgCommand(t.Context(), org.NewOperator(server.Platform.DB, server.Clock), strings.Fields(commandLine), &output)
	return output.String(), err
}

func TestOrgListShowsTheIDStatusAndAdmin(t *testing.T) {
	testOrg := apitest.NewServer(t).CreateOrg()
	testOrg.ExpireTrial()

	output, err := runOrgCommandLine(t, testOrg.Server, "list")

	require.NoError(t, err)
	require.Regexp(t, testOrg.ID.String()+` +"Test org" +expired since \S+ +3 +`+testOrg.Admin.Email+"\n", output)
}

func TestOrgActivateLiftsTheRestriction(t *testing.T) {
	testOrg := apitest.NewServer(t).CreateOrg()
	testOrg.ExpireTrial()

	_, err := runOrgCommandLine(t, testOrg.Server, "activate "+testOrg.ID.String())

	require.NoError(t, err)
	require.Equal(t, api.OrgStatusActive, testOrg.Member.GetMe().Org.Status)
}

func TestOrgExtendTrialTakesTheDaysAfterTheID(t *testing.T) {
	testOrg := apitest.NewServer(t).CreateOrg()

	_, err := runOrgCommandLine(t, testOrg.Server, "extend-trial "+testOrg.ID.String()+" --days 14")

	require.NoError(t, err)
	require.Equal(t, testOrg.TrialEndsAt.AddDate(0, 0, 14), testOrg.Member.GetMe().Org.TrialEndsAt)
}

func TestOrgCommandNamesWhatIsWrong(t *testing.T) {
	server, unknownID := apitest.NewServer(t), uuid.NewString()

	for commandLine, expectedError := range map[string]string{
		"":                          "usage:",
		"rename " + unknownID:       "usage:",
		"extend-trial " + unknownID: "usage:",
		"extend-trial " + unknownID + " --days 0": "days is 0, expected 1 to 3650",
		"activate Northshop":                      `org-id "Northshop" is not a UUID`,
		"activate " + unknownID:                   "no organization has the ID " + unknownID,
	} {
		_, err := runOrgCommandLine(t, server, commandLine)

		require.ErrorContains(t, err, expectedError, commandLine)
	}
}
