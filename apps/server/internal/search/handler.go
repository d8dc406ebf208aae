package search

// Handler serves the search routes.
type Handler struct {
	Service *Service
}
