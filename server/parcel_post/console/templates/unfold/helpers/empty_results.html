<section class="panel empty-list">
  {% if cl.has_active_filters or cl.query %}
    <h2>Nothing matches</h2>
    <a href="?" class="text-link">Show all {{ cl.opts.verbose_name_plural }}</a>
  {% else %}
    <h2>No {{ cl.opts.verbose_name_plural }}</h2>
    {% if has_add_permission %}
      <a href="add/" class="text-link">Add the first {{ cl.opts.verbose_name }}</a>
    {% else %}
      <p>New ones appear here.</p>
    {% endif %}
  {% endif %}
</section>
