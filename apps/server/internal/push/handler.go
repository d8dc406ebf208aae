package push

// Handler serves the push routes.
type Handler struct {
	Service *Service
}
