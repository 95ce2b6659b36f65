{% for other in registration_conflicts %}
  <p class="panel notice" role="alert">
    Registration number {{ original.registration_no }} is already in use by
    <a href="{% url 'admin:applications_application_change' other.pk %}">{{ other.shop_name }}</a>
    ({{ other.get_status_display|lower }}).
  </p>
{% endfor %}

<div class="evidence">
  {% if original.storefront_photo %}
    {% include "console/evidence_photo.html" with upload=original.storefront_photo %}
  {% endif %}
  {% if original.certificate %}
    {% include "console/evidence_photo.html" with upload=original.certificate %}
  {% endif %}
  {% if original.video %}
    <section class="panel">
      <h2>Store video, {{ original.video.duration_seconds }} s</h2>
      <video controls preload="metadata" src="{% url 'admin:evidence' original.video_id %}"></video>
    </section>
  {% endif %}
  <section class="panel">
    <h2>Partner standards</h2>
    <ul>
      <li>An established, registered business</li>
      <li>A fixed location with a storefront and a counter</li>
      <li>Secure storage for parcels</li>
      <li>Regular opening hours, at least 5 days a week</li>
      <li>A dedicated Android device</li>
    </ul>
  </section>
</div>
