package seed

func (s *seeder) seedForms() {}
