package form

// Handler serves the form routes.
type Handler struct {
	Service *Service
}
