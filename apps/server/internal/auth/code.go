package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"database/sql"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	netmail "net/mail"
	"strings"
	"time"

	"golang.org/x/text/width"
	"gorm.io/gorm"

	"awning/internal/apperror"
	"awning/internal/database"
	"awning/internal/mail"
)

const (
	codeLifetime          = 10 * time.Minute
	dailyLimitWindow      = 24 * time.Hour
	maxCodeAttempts       = 5
	maxHourlyCodesByEmail = 5
	maxDailyCodesByEmail  = 15
	maxHourlyCodesByIP    = 300
)

var (
	errInvalidCode     = apperror.New(http.StatusUnauthorized, "invalid_code", "code does not match the latest code for this email")
	errCodeExpired     = apperror.New(http.StatusUnauthorized, "code_expired", "code is used or older than %s", codeLifetime)
	errTooManyAttempts = apperror.New(http.StatusUnauthorized, "too_many_attempts", "code is locked after %d attempts", maxCodeAttempts)
	errMailUnavailable = apperror.New(http.StatusServiceUnavailable, "mail_unavailable", "the SMTP server did not accept the e-mail")
)

// SendCode e-mails a new code, which replaces the previous one. It returns 429 rate_limited or 503 mail_unavailable.
func (s *Service) SendCode(ctx context.Context, typedEmail, clientIP string) error {
	email, err := normalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	record := SignInCode{Email: email, ClientIP: clientIP, CodeHash: s.hashCode(email, code), CreatedAt: s.Clock.Now()}
	if err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return insertCodeWithinLimits(tx, &record) }); err != nil {
		return err
	}

	// A phone that loses its connection now must still receive the code that replaced its previous one.
	ctx = context.WithoutCancel(ctx)
	sendErr := s.Mailer.Send(ctx, mail.Message{
		To:      email,
		Subject: code + " is your Awning sign-in code",
		Body:    "Your Awning sign-in code is " + code + "\n\nIt works once, for 10 minutes. If you didn't ask for it, you can ignore this e-mail.\n",
	})
	if sendErr != nil {
		// An unsent code neither counts toward the limits nor replaces the previous one.
		return errors.Join(errMailUnavailable, sendErr, s.DB.WithContext(ctx).Delete(&record).Error)
	}
	return nil
}

func insertCodeWithinLimits(tx *gorm.DB, record *SignInCode) error {
	// Concurrent requests count one at a time. The fixed lock order prevents a deadlock.
	for _, lockName := range []string{"sign-in-email:" + record.Email, "sign-in-ip:" + record.ClientIP} {
		if err := database.LockName(tx, lockName); err != nil {
			return err
		}
	}
	var counts struct{ HourlyByEmail, DailyByEmail, HourlyByIP int }
	err := tx.Raw(`
		SELECT count(*) FILTER (WHERE email = @email AND created_at > @hourAgo) AS hourly_by_email,
			count(*) FILTER (WHERE email = @email) AS daily_by_email,
			count(*) FILTER (WHERE client_ip = @ip AND created_at > @hourAgo) AS hourly_by_ip
		FROM sign_in_codes WHERE (email = @email OR client_ip = @ip) AND created_at > @dayAgo`,
		sql.Named("email", record.Email), sql.Named("ip", record.ClientIP),
		sql.Named("hourAgo", record.CreatedAt.Add(-time.Hour)), sql.Named("dayAgo", record.CreatedAt.Add(-dailyLimitWindow)),
	).Scan(&counts).Error
	switch {
	case err != nil:
		return err
	case counts.HourlyByEmail >= maxHourlyCodesByEmail || counts.DailyByEmail >= maxDailyCodesByEmail:
		return apperror.RateLimited("an address gets %d codes an hour and %d a day", maxHourlyCodesByEmail, maxDailyCodesByEmail)
	case counts.HourlyByIP >= maxHourlyCodesByIP:
		return apperror.RateLimited("an IP address gets %d codes an hour", maxHourlyCodesByIP)
	}
	return tx.Create(record).Error
}

// VerifyCode exchanges the latest code of an address for a session token.
// It returns 401 invalid_code, code_expired or too_many_attempts.
func (s *Service) VerifyCode(ctx context.Context, typedEmail, typedCode string) (token string, err error) {
	email, err := normalizeEmail(typedEmail)
	if err != nil {
		return "", err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The row lock makes concurrent attempts count one at a time.
		var record SignInCode
		err := tx.Clauses(database.ForUpdate).Last(&record, "email = ?", email).Error
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return errInvalidCode
		case err != nil:
			return err
		case record.IsUsed || !s.Clock.Now().Before(record.CreatedAt.Add(codeLifetime)):
			return errCodeExpired
		case record.AttemptCount >= maxCodeAttempts:
			return errTooManyAttempts
		}
		// A mismatch must commit its attempt, so it leaves token empty instead of returning an error.
		isMatch := hmac.Equal(record.CodeHash, s.hashCode(email, normalizeCode(typedCode)))
		if err := tx.Model(&record).Updates(map[string]any{"attempt_count": record.AttemptCount + 1, "is_used": isMatch}).Error; err != nil || !isMatch {
			return err
		}
		token, err = s.CreateSession(tx, email)
		return err
	})
	if err == nil && token == "" {
		return "", errInvalidCode
	}
	return token, err
}

// hashCode is keyed, because a plain hash of six digits is reversed by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.Authenticator.Secret)
	mac.Write([]byte("sign-in-code\n" + email + "\n" + code))
	return mac.Sum(nil)
}

func normalizeEmail(typedEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(typedEmail))
	if address, err := netmail.ParseAddress(email); err != nil || address.Address != email {
		return "", apperror.InvalidField("email", "is not an e-mail address")
	}
	return email, nil
}

// normalizeCode keeps the digits, which accepts a pasted "481 902" and full-width input.
func normalizeCode(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if character < '0' || character > '9' {
			return -1
		}
		return character
	}, width.Narrow.String(typedCode))
}
