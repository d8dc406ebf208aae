package org

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"awning/internal/database"
	"awning/internal/mail"
)

// dueReminder is a TrialReminder that has not been sent, with what its e-mail needs.
type dueReminder struct {
	TrialReminder
	OrgName string
	Email   string
}

// sendTrialReminders e-mails each admin once at 7 days left, at 1 day left and at expiry. After downtime it sends
// only the latest of these, and a failed e-mail is tried again until 7 days after expiry.
func (s *Service) sendTrialReminders(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var reminders []dueReminder
	err := db.Raw(`
		SELECT * FROM (
			SELECT m.id AS member_id, m.org_id, o.name AS org_name, o.trial_ends_at, u.email,
				CASE WHEN o.trial_ends_at <= @now THEN 0 WHEN o.trial_ends_at <= @inOneDay THEN 1 ELSE 7 END AS threshold_days
			FROM orgs o
			JOIN members m ON m.org_id = o.id AND m.active AND m.role = 'admin'
			JOIN users u ON u.id = m.user_id
			WHERE o.status <> 'active' AND o.trial_ends_at BETWEEN @weekAgo AND @inOneWeek
		) due
		WHERE NOT EXISTS (SELECT 1 FROM trial_reminders sent
			WHERE (sent.member_id, sent.trial_ends_at, sent.threshold_days) = (due.member_id, due.trial_ends_at, due.threshold_days))`,
		sql.Named("now", now), sql.Named("inOneDay", now.Add(day)), sql.Named("inOneWeek", now.Add(7*day)), sql.Named("weekAgo", now.Add(-7*day)),
	).Scan(&reminders).Error
	for _, reminder := range reminders {
		err = errors.Join(err, db.Transaction(func(tx *gorm.DB) error {
			// Another instance waits on this row, and inserts it only when the e-mail fails and rolls it back.
			result := tx.Clauses(database.IgnoreConflict).Create(&reminder.TrialReminder)
			if result.Error != nil || result.RowsAffected == 0 {
				return result.Error
			}
			return s.Mailer.Send(ctx, s.composeReminder(reminder, countDaysLeft(reminder.TrialEndsAt, now)))
		}))
	}
	return err
}

func (s *Service) composeReminder(reminder dueReminder, daysLeft int) mail.Message {
	subject := fmt.Sprintf("Your Awning trial ends in %d days", daysLeft)
	body := fmt.Sprintf("The free trial of %s ends on %s.\n\nAfter that your team can still read, search and download everything, but can't send, create or submit.",
		reminder.OrgName, reminder.TrialEndsAt.UTC().Format("2 January 2006 at 15:04 UTC"))
	switch daysLeft {
	case 1:
		subject = "Your Awning trial ends in 1 day"
	case 0:
		subject = "Your Awning trial has ended"
		body = fmt.Sprintf("The free trial of %s has ended.\n\nNothing is lost: your team can still read, search and download everything. Upgrade to send, create and submit again.",
			reminder.OrgName)
	}
	contact := s.Config.UpgradeContact
	if contact == "" {
		contact = "whoever runs your Awning server"
	}
	body += fmt.Sprintf("\n\nTo upgrade, contact %s and quote this organization ID: %s\n", contact, reminder.OrgID)
	return mail.Message{To: reminder.Email, Subject: subject, Body: body}
}
