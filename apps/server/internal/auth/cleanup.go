package auth

import "context"

// deleteOldCodes deletes the codes that no longer count toward a rate limit.
func (s *Service) deleteOldCodes(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(`
		DELETE FROM sign_in_codes WHERE id IN (SELECT id FROM sign_in_codes WHERE created_at <= ? FOR UPDATE SKIP LOCKED)`,
		s.Clock.Now().Add(-dailyLimitWindow)).Error
}

// deleteExpiredSessions also deletes their push tokens, by cascade.
func (s *Service) deleteExpiredSessions(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(`
		DELETE FROM login_sessions WHERE id IN (SELECT id FROM login_sessions WHERE expires_at <= ? FOR UPDATE SKIP LOCKED)`,
		s.Clock.Now()).Error
}
