package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/api"
	"awning/internal/org"
)

// runOrgCommand performs `awning org <args>` and writes the result to output.
func runOrgCommand(ctx context.Context, operator *org.Operator, args []string, output io.Writer) error {
	if len(args) == 1 && args[0] == "list" {
		return printOrgs(ctx, operator, output)
	}
	if len(args) < 2 {
		return errors.New(usage)
	}
	orgID, err := uuid.Parse(args[1])
	if err != nil {
		return fmt.Errorf("org-id %q is not a UUID; `awning org list` shows the IDs", args[1])
	}
	changed, err := changeOrg(ctx, operator, args[0], orgID, args[2:])
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return fmt.Errorf("no organization has the ID %s", orgID)
	}
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "%q: %s\n", changed.Name, formatStatus(changed))
	return err
}

func changeOrg(ctx context.Context, operator *org.Operator, command string, orgID uuid.UUID, flagArgs []string) (org.Org, error) {
	flags := flag.NewFlagSet(command, flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	dayCount := flags.Int("days", 0, "")
	switch {
	case command == "activate" && len(flagArgs) == 0:
		return operator.ActivateOrg(ctx, orgID)
	case command == "extend-trial" && flags.Parse(flagArgs) == nil && flags.NFlag() == 1 && flags.NArg() == 0:
		return operator.ExtendTrial(ctx, orgID, *dayCount)
	default:
		return org.Org{}, errors.New(usage)
	}
}

func printOrgs(ctx context.Context, operator *org.Operator, output io.Writer) error {
	summaries, err := operator.ListOrgs(ctx)
	if err != nil {
		return err
	}
	// The writer buffers the rows, so only Flush can fail.
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	_, _ = fmt.Fprintln(table, "ID\tNAME\tSTATUS\tMEMBERS\tADMINS")
	for _, summary := range summaries {
		// %q escapes control characters, since anyone who signs up chooses a name.
		_, _ = fmt.Fprintf(table, "%s\t%q\t%s\t%d\t%s\n", summary.ID, summary.Name, formatStatus(summary.Org), summary.MemberCount, summary.AdminEmails)
	}
	return table.Flush()
}

func formatStatus(organization org.Org) string {
	trialEnd := organization.TrialEndsAt.UTC().Format(time.RFC3339)
	switch organization.Status {
	case api.OrgStatusTrial:
		return "trial until " + trialEnd
	case api.OrgStatusExpired:
		return "expired since " + trialEnd
	default:
		return string(organization.Status)
	}
}
